export abstract class HealthStore {
  /** Rejects when the storage does not answer a query. */
  abstract checkConnection(): Promise<void>;
}
