import { ApiError, ConnectionError } from "@/services/api/errors";
import { StorageError } from "@/services/storage/device-storage";

/** Returns the user-facing message for a failed request's `error`. */
export function describeError(error: unknown, offlineMessage = "Connect and try again."): string {
  if (error instanceof ConnectionError) return offlineMessage;
  if (error instanceof ApiError) return error.body.message;
  if (error instanceof StorageError) return error.message;
  return "Something went wrong on our side. Try again in a moment.";
}
