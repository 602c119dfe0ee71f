import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import { Platform } from "react-native";

import { useTheme } from "@/hooks/useTheme";

import { TABS } from "./tabs";
import { useTabBarScheme } from "./useTabBarScheme";

export function AppTabs() {
  const { colors } = useTheme();
  const scheme = useTabBarScheme();
  return (
    <NativeTabs
      backgroundColor={colors[scheme.bar]}
      indicatorColor={colors[scheme.selection]}
      tintColor={colors[scheme.active]}
      iconColor={{ default: colors[scheme.idle] }}
      labelStyle={{ default: { color: colors[scheme.idle] } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ routeName, label, icon, sfSymbol }) => (
        <NativeTabs.Trigger
          key={routeName}
          name={routeName}
          // iOS would inset whichever scroll view comes first, even one that pads itself.
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            sf={sfSymbol}
            src={<NativeTabs.Trigger.VectorIcon family={Ionicons} name={icon} />}
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}
