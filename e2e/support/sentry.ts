/** Built into the export under test. Outside one test nothing listens, so Sentry is unreachable. */
export const SENTRY_DSN = "http://public@127.0.0.1:3903/1";
