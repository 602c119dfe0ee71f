// Phones start the SDK at launch, so that it also records a crash during the first render.
export { startSentry as startCrashReporter } from "@/services/crash-reports/sentry";
