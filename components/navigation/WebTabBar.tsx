import type { BottomTabBarProps } from "expo-router/js-tabs";
import { StyleSheet, View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { COLUMN_STYLE, GAP, TAB_BAR_HEIGHT } from "@/constants/layout";
import { useScreenInsets } from "@/hooks/useScreenInsets";
import { useTheme } from "@/hooks/useTheme";

import { TABS } from "./tabs";
import { useTabBarScheme } from "./useTabBarScheme";

/** A floating pill of tabs. */
export function WebTabBar({ state, navigation }: Pick<BottomTabBarProps, "state" | "navigation">) {
  const { colors } = useTheme();
  const { bottom } = useScreenInsets();
  const activeRouteName = state.routes[state.index]?.name;
  const scheme = useTabBarScheme();

  return (
    <View style={[styles.column, { bottom }]}>
      <View
        role="tablist"
        aria-label="Sections"
        style={[
          styles.bar,
          { backgroundColor: colors[scheme.bar], borderColor: colors[scheme.selection] },
        ]}
      >
        {TABS.map((tab) => (
          <TabButton
            key={tab.routeName}
            tab={tab}
            isActive={tab.routeName === activeRouteName}
            scheme={scheme}
            navigation={navigation}
          />
        ))}
      </View>
    </View>
  );
}

interface TabButtonProps extends Pick<BottomTabBarProps, "navigation"> {
  tab: (typeof TABS)[number];
  isActive: boolean;
  scheme: ReturnType<typeof useTabBarScheme>;
}

function TabButton({ tab, isActive, scheme, navigation }: TabButtonProps) {
  const { colors } = useTheme();
  const { routeName, label, icon } = tab;
  const color = isActive ? scheme.active : scheme.idle;

  function selectTab(): void {
    const route = navigation.getState().routes.find(({ name }) => name === routeName);
    // The active tab's stack listens for this event and pops to its first screen.
    navigation.emit({ type: "tabPress", target: route?.key, canPreventDefault: true });
    if (!isActive) navigation.navigate(routeName, route?.params);
  }

  return (
    <Touchable
      role="tab"
      aria-selected={isActive}
      onPress={selectTab}
      style={[styles.tab, isActive && { backgroundColor: colors[scheme.selection] }]}
    >
      <Icon name={isActive ? icon : `${icon}-outline`} size={24} color={color} />
      <AppText variant="micro" color={color} numberOfLines={1} maxFontSizeMultiplier={1.2}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  column: {
    ...COLUMN_STYLE,
    position: "absolute",
    paddingHorizontal: GAP,
    pointerEvents: "box-none",
  },
  bar: {
    height: TAB_BAR_HEIGHT,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    padding: 4,
    flexDirection: "row",
    boxShadow: "0 4px 20px #00000026",
  },
  tab: {
    flexGrow: 1,
    borderRadius: TAB_BAR_HEIGHT / 2,
    alignItems: "center",
    justifyContent: "center",
    gap: 1,
  },
});
