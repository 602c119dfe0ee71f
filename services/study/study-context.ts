import {
  getCatalogueIndex,
  isItemLocked,
  type LocalDate,
  type SessionOptions,
  type StudyScope,
} from "@sumizora/core";
import type { StoreApi } from "zustand/vanilla";

import type { SyncedServices } from "@/services/account/synced-services";
import type { Ports } from "@/services/ports";
import type { JsonStorage } from "@/services/storage/json-storage";

export interface StudyContext extends SyncedServices {
  ports: Ports;
  storage: JsonStorage;
  todayStore: StoreApi<LocalDate>;
}

export function getStudyScope({ reviewLog, entitlement }: StudyContext): StudyScope {
  const { access } = entitlement.store.getState();
  return {
    catalogue: getCatalogueIndex(),
    itemStates: reviewLog.store.getState().progress.itemStates,
    isLocked: (item) => isItemLocked(item, access),
  };
}

export function getSessionOptions(context: StudyContext): SessionOptions {
  const { ports, settings, todayStore } = context;
  return {
    ...getStudyScope(context),
    ...settings.store.getState(),
    now: ports.clock.now(),
    today: todayStore.getState(),
    random: ports.random,
  };
}
