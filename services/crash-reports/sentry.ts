import * as Sentry from "@sentry/react-native";
import Constants from "expo-constants";

import type { CrashReporter } from "@/services/ports";

const EMAIL_PATTERN = /[^\s"'<>()/]+(@|%40)[\w-]+(\.[\w-]+)*\.[a-z]{2,}/gi;

/** Starts the SDK, which from then on also reports unhandled errors. */
export function startSentry(dsn: string): CrashReporter {
  Sentry.init({
    dsn,
    release: `sumizora@${Constants.expoConfig?.version}`,
    sendDefaultPii: false,
    // Breadcrumbs hold URLs and console output. Unlike `beforeSend`, this reaches the native SDKs.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    beforeSend: removePersonalData,
  });
  return {
    setUserId: (id) => Sentry.setUser(id === null ? null : { id }),
    reportError: (error) => Sentry.captureException(error),
  };
}

function removePersonalData(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  for (const exception of event.exception?.values ?? []) {
    exception.value = exception.value?.replace(EMAIL_PATTERN, "[email]");
  }
  // `request` holds the page's URL, and `extra` the properties of a thrown object.
  return { ...event, request: undefined, extra: undefined };
}
