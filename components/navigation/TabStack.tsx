import { Stack } from "expo-router";

import { useReminderPress } from "@/components/reminder/useReminderPress";

import { HEADER_OPTIONS } from "./stack-options";
import { TabScene } from "./TabScene";

const SKY_OPTIONS = { title: "Constellation", headerShown: false };

/** The screens of one tab. */
export function TabStack() {
  useReminderPress();
  return (
    <TabScene>
      <Stack
        screenOptions={({ route }) =>
          route.name === "constellation" ? SKY_OPTIONS : HEADER_OPTIONS
        }
      />
    </TabScene>
  );
}
