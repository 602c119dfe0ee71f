import type { Stack } from "expo-router";
import type { Tabs } from "expo-router/js-tabs";
import type { ComponentProps } from "react";

export type StackLayout = NonNullable<ComponentProps<typeof Stack>["layout"]>;
export type TabsLayout = NonNullable<ComponentProps<typeof Tabs>["layout"]>;

// Phones keep each navigator's own view, which is backed by native screens.
export const renderStack: StackLayout = ({ children }) => <>{children}</>;
export const renderTabs: TabsLayout = ({ children }) => <>{children}</>;
