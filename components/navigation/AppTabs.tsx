import Ionicons from "@expo/vector-icons/Ionicons";
import { NativeTabs } from "expo-router/unstable-native-tabs";
import { Platform } from "react-native";

import { TEXT_STYLES } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

import { TABS } from "./tabs";
import { SKY_SCHEME, useTabBarScheme } from "./useTabBarScheme";

/** "Constellation" must fit a fifth of a narrow phone. */
const { fontSize } = TEXT_STYLES.micro;

export function AppTabs() {
  const { colors } = useTheme();
  const scheme = useTabBarScheme();
  // The glass bar of iOS 26 ignores `backgroundColor`, and follows the colour scheme.
  const needsDarkGlass = Platform.OS === "ios" && scheme === SKY_SCHEME;
  return (
    <NativeTabs
      backgroundColor={colors[scheme.bar]}
      indicatorColor={colors[scheme.selection]}
      tintColor={colors[scheme.active]}
      iconColor={{ default: colors[scheme.idle] }}
      labelStyle={{ default: { fontSize, color: colors[scheme.idle] }, selected: { fontSize } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      unstable_nativeProps={{ colorScheme: needsDarkGlass ? "dark" : "inherit" }}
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
