import type { Account } from "@sumizora/core";

import type { UserApi } from "@/services/api/user-api";
import type { Ports } from "@/services/ports";
import type { UserStorage } from "@/services/storage/device-storage";
import type { SyncTaskName } from "@/services/sync/sync-scheduler";

/** The dependencies that a signed-in user's services share. */
export interface UserContext {
  ports: Ports;
  account: Account;
  api: UserApi;
  storage: UserStorage;
  requestSync(taskName: SyncTaskName): void;
}
