import { buildCalendar, planReminders, selectLessons, type TimeOfDay } from "@sumizora/core";
import { z } from "zod";
import { createStore } from "zustand/vanilla";

import type { Notifier } from "@/services/ports";
import { STORAGE_FULL_MESSAGE } from "@/services/storage/device-storage";
import { getStudyScope, type StudyContext } from "@/services/study/study-context";
import type { StudyService } from "@/services/study/study-service";

const STORAGE_KEY = "reminder";
const DEFAULT_TIME = { hours: 19, minutes: 0 };

const preferencesSchema = z.object({
  /** The learner's choice, which outlasts a refused or revoked permission. */
  isEnabled: z.boolean(),
  wasOffered: z.boolean(),
  time: z.object({ hours: z.int().min(0).max(23), minutes: z.int().min(0).max(59) }),
});
type Preferences = z.infer<typeof preferencesSchema>;

interface ReminderState extends Preferences {
  /** Null until the system has answered. */
  isAllowed: boolean | null;
}

interface ReminderContext extends StudyContext, Pick<StudyService, "lessonChoices"> {}

export type DailyReminder = ReturnType<typeof createDailyReminder>;

/** Keeps the coming week's notifications in step with the learner. Its settings are per device. */
export function createDailyReminder(notifier: Notifier, context: ReminderContext) {
  const { ports, storage, settings, reviewLog, entitlement, lessonChoices, todayStore } = context;
  const store = createStore<ReminderState>(() => ({
    isEnabled: false,
    wasOffered: false,
    time: DEFAULT_TIME,
    ...storage.read(STORAGE_KEY, preferencesSchema),
    isAllowed: null,
  }));
  let scheduledJson: string | undefined;

  function listReminders() {
    const { time } = store.getState();
    const now = ports.clock.now();
    const { timeZone, dailySize } = settings.store.getState();
    const { days } = reviewLog.store.getState().progress;
    const { activityByDate } = buildCalendar(days, { now, timeZone });
    const lessonOptions = { ...getStudyScope(context), ...lessonChoices.store.getState() };
    const lessons = selectLessons(dailySize, lessonOptions);
    const deviceTimeZone = ports.clock.getTimeZone();
    return planReminders({ now, time, timeZone, deviceTimeZone, activityByDate, lessons });
  }

  function updateSchedule(): void {
    const { isEnabled, isAllowed } = store.getState();
    if (isEnabled && isAllowed === null) return;
    const reminders = isEnabled && isAllowed ? listReminders() : [];
    const json = JSON.stringify(reminders);
    if (json === scheduledJson) return;
    scheduledJson = json;
    notifier.replaceReminders(reminders).catch(handleError);
  }

  function handleError(error: unknown): void {
    scheduledJson = undefined;
    ports.crashReporter.reportError(error);
  }

  function refreshPermission(): Promise<void> {
    return notifier.isAllowed().then((isAllowed) => store.setState({ isAllowed }), handleError);
  }

  function savePreferences(changes: Partial<Preferences>): void {
    const { isEnabled, wasOffered, time } = { ...store.getState(), ...changes };
    if (storage.write(STORAGE_KEY, { isEnabled, wasOffered, time })) store.setState(changes);
    else ports.showToast({ message: STORAGE_FULL_MESSAGE });
  }

  /** Resolves to whether notifications are allowed. After a refusal the system may not ask again. */
  async function requestPermission(): Promise<boolean> {
    await notifier.requestPermission().catch(handleError);
    await refreshPermission();
    return store.getState().isAllowed === true;
  }

  function enableReminder(): void {
    store.setState({ isAllowed: null });
    savePreferences({ isEnabled: true, wasOffered: true });
    void requestPermission();
  }

  const sources = [
    store,
    todayStore,
    settings.store,
    reviewLog.store,
    entitlement.store,
    lessonChoices.store,
  ];
  const subscriptions = [
    ...sources.map((source) => source.subscribe(updateSchedule)),
    // The permission and the device's time zone change while the app is in the background.
    ports.subscribeToForeground(() => void refreshPermission()),
  ];
  void refreshPermission();

  return {
    store,
    requestPermission,
    enableReminder,
    disableReminder: () => savePreferences({ isEnabled: false }),
    setTime: (time: TimeOfDay) => savePreferences({ time }),
    markOffered: () => savePreferences({ wasOffered: true }),
    subscribeToPresses: notifier.subscribeToPresses,
    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
