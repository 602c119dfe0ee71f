const { PermissionStatus } = jest.requireActual("expo-modules-core");

/** What the operating system holds. It outlives a relaunch of the app. */
export const notificationCenter = {};

export function resetNotificationCenter() {
  Object.assign(notificationCenter, {
    status: PermissionStatus.UNDETERMINED,
    promptAnswer: PermissionStatus.GRANTED,
    scheduleDelayMs: 0,
    requests: [],
    channels: new Map(),
    pressListeners: new Set(),
  });
}

resetNotificationCenter();

/** The part of expo-notifications that the app uses, with the library's own enums. */
export const fakeNotifications = {
  ...jest.requireActual("expo-notifications/build/Notifications.types"),
  ...jest.requireActual("expo-notifications/build/NotificationChannelManager.types"),
  getPermissionsAsync: async () => ({ status: notificationCenter.status }),
  async requestPermissionsAsync() {
    if (notificationCenter.status !== PermissionStatus.UNDETERMINED) return;
    notificationCenter.status = notificationCenter.promptAnswer;
  },
  getNotificationChannelAsync: async (id) => notificationCenter.channels.get(id) ?? null,
  async setNotificationChannelAsync(id, channel) {
    if (!notificationCenter.channels.has(id)) notificationCenter.channels.set(id, channel);
  },
  async scheduleNotificationAsync(request) {
    const { scheduleDelayMs } = notificationCenter;
    if (scheduleDelayMs > 0) await new Promise((resolve) => setTimeout(resolve, scheduleDelayMs));
    notificationCenter.requests.push(request);
  },
  async cancelAllScheduledNotificationsAsync() {
    notificationCenter.requests = [];
  },
  async dismissAllNotificationsAsync() {},
  addNotificationResponseReceivedListener(listener) {
    notificationCenter.pressListeners.add(listener);
    return { remove: () => notificationCenter.pressListeners.delete(listener) };
  },
};
