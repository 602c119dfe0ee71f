import type { Reminder } from "@sumizora/core";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";

import type { Notifier } from "@/services/ports";

const CHANNEL_ID = "daily-reminder";
const IS_ANDROID = Platform.OS === "android";

/** No notification handler is set, so nothing is shown while the app is in the foreground. */
export function createNotifier(): Notifier | null {
  let lastReplacement = Promise.resolve();

  return {
    isAllowed,
    async requestPermission() {
      // Android 13 shows its prompt only once the app has a channel.
      await createChannel();
      await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } });
    },
    replaceReminders(reminders) {
      // In sequence: a cancellation must not overtake the scheduling that it is meant to undo.
      const replace = () => replaceNotifications(reminders);
      lastReplacement = lastReplacement.then(replace, replace);
      return lastReplacement;
    },
    subscribeToPresses(listener) {
      const subscription = Notifications.addNotificationResponseReceivedListener(listener);
      return () => subscription.remove();
    },
  };
}

async function isAllowed(): Promise<boolean> {
  // Not `granted`, which on Android ignores whether the app's notifications are turned off.
  const { status } = await Notifications.getPermissionsAsync();
  if (status !== Notifications.PermissionStatus.GRANTED) return false;
  if (!IS_ANDROID) return true;
  // Android's settings can also turn off the channel alone.
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
  return channel?.importance !== Notifications.AndroidImportance.NONE;
}

/** Leaves an existing channel as the learner has set it. */
async function createChannel(): Promise<void> {
  if (!IS_ANDROID) return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: "Daily reminder",
    importance: Notifications.AndroidImportance.DEFAULT,
    showBadge: false,
  });
}

async function replaceNotifications(reminders: readonly Reminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  await Notifications.dismissAllNotificationsAsync();
  // A phone that is restored from a backup can have the permission without the channel.
  if (reminders.length > 0) await createChannel();
  for (const { at, title, body } of reminders) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DATE,
        date: at,
        channelId: CHANNEL_ID,
      },
    });
  }
}
