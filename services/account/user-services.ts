import { getLocalDate, type Account } from "@sumizora/core";
import { createStore } from "zustand/vanilla";

import { exportData } from "@/services/account/export-data";
import { subscribeToMinutes } from "@/services/account/subscribe-to-minutes";
import { createSyncedServices } from "@/services/account/synced-services";
import type { UserContext } from "@/services/account/user-context";
import type { SendRequest } from "@/services/api/http-client";
import { createUserApi } from "@/services/api/user-api";
import type { Ports } from "@/services/ports";
import { createDailyReminder } from "@/services/reminder/daily-reminder";
import type { UserStorage } from "@/services/storage/device-storage";
import { createStudyService } from "@/services/study/study-service";

export type UserServices = ReturnType<typeof createUserServices>;

interface UserServicesOptions {
  ports: Ports;
  account: Account;
  storage: UserStorage;
  /** Bound to this account's token, so that no other account can upload its data. */
  sendRequest: SendRequest;
}

/** Creates everything that lives from one sign-in to the next sign-out. */
export function createUserServices({ ports, account, storage, sendRequest }: UserServicesOptions) {
  const context: UserContext = {
    ports,
    account,
    storage,
    api: createUserApi(sendRequest),
    requestSync: (taskName) => sync.requestSync(taskName),
  };
  const syncedServices = createSyncedServices(context);
  const { settings, entitlement, sync } = syncedServices;

  const getToday = () => getLocalDate(ports.clock.now(), settings.store.getState().timeZone);
  const todayStore = createStore(getToday);
  settings.store.subscribe(() => todayStore.setState(getToday()));
  const minuteStore = createStore(() => ports.clock.now());
  const unsubscribeFromMinutes = subscribeToMinutes(ports, () => {
    minuteStore.setState(ports.clock.now());
    todayStore.setState(getToday());
    entitlement.observeClock();
    const { access, isPaymentPending } = entitlement.store.getState();
    if (access === "stale" || isPaymentPending) sync.requestSync("entitlement");
  });

  const studyContext = { ...syncedServices, ports, storage: storage.screens, todayStore };
  const study = createStudyService(studyContext);
  const reminder =
    ports.notifier &&
    createDailyReminder(ports.notifier, { ...studyContext, lessonChoices: study.lessonChoices });

  function dispose() {
    reminder?.dispose();
    sync.dispose();
    unsubscribeFromMinutes();
  }

  return {
    account,
    storage: storage.screens,
    ...syncedServices,
    study,
    reminder,
    todayStore,
    minuteStore,
    sendRequest,
    exportData: () => exportData(context, syncedServices),
    dispose,
  };
}
