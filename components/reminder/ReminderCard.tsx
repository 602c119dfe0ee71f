import { setTimeOfDay } from "@sumizora/core";
import { useEffect, useState } from "react";
import { Linking } from "react-native";
import { useStore } from "zustand";

import { ListCard } from "@/components/ui/ListCard";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useUserServices } from "@/hooks/useUserServices";
import type { DailyReminder } from "@/services/reminder/daily-reminder";

import { TimeRow } from "./TimeRow";

/** The pickers take a whole date. No time zone changes its clocks on this one. */
const PICKER_DATE = new Date(2024, 0, 15);

/** The daily reminder's settings. Renders nothing where the platform has no notifications. */
export function ReminderCard() {
  const { reminder } = useUserServices();
  return reminder && <ReminderSettings reminder={reminder} />;
}

/** Shows the settings only the first time that it is mounted for this user on this device. */
export function ReminderOffer() {
  const { reminder } = useUserServices();
  const [isFirstOffer] = useState(() => reminder?.store.getState().wasOffered === false);
  useEffect(() => {
    if (isFirstOffer) reminder?.markOffered();
  }, [isFirstOffer, reminder]);
  return isFirstOffer && <ReminderCard />;
}

function ReminderSettings({ reminder }: { reminder: DailyReminder }) {
  const { isEnabled, isAllowed, time } = useStore(reminder.store);
  const isBlocked = isAllowed === false;

  async function allowNotifications(): Promise<void> {
    // iOS's settings have no entry for notifications until the app has asked for them.
    if (!(await reminder.requestPermission())) await Linking.openSettings();
  }

  return (
    <ListCard>
      <SwitchRow
        label="Daily reminder"
        detail="Your next kanji, on days you haven’t studied"
        value={isEnabled}
        onChange={(value) => (value ? reminder.enableReminder() : reminder.disableReminder())}
      />
      {isEnabled && isBlocked && (
        <ListRow
          icon="notifications-off"
          iconColor="danger"
          label="Notifications are off"
          detail="Allow them in Settings"
          onPress={() => void allowNotifications()}
        />
      )}
      {isEnabled && !isBlocked && (
        <TimeRow
          label="Remind me at"
          value={setTimeOfDay(PICKER_DATE, time)}
          onChange={(date) =>
            reminder.setTime({ hours: date.getHours(), minutes: date.getMinutes() })
          }
        />
      )}
    </ListCard>
  );
}
