import { ApiError, ConnectionError } from "@/services/api/errors";
import { STORAGE_FULL_MESSAGE, StorageFullError } from "@/services/storage/device-storage";

/** Returns the user-facing message for a failed request's `error`. */
export function describeError(error: unknown, offlineMessage = "Connect and try again."): string {
  if (error instanceof ConnectionError) return offlineMessage;
  if (error instanceof ApiError) return error.body.message;
  if (error instanceof StorageFullError) return STORAGE_FULL_MESSAGE;
  return "Something went wrong on our side. Try again in a moment.";
}
