import { createStore, type StoreApi } from "zustand/vanilla";

interface ResourceState<Value> {
  value?: Value;
  /** The web downloads each resource as a separate script, which can fail on a first visit. */
  hasFailed: boolean;
}

export interface LazyResource<Value> {
  store: Pick<StoreApi<ResourceState<Value>>, "getState" | "getInitialState" | "subscribe">;
  /** Starts loading, or retries after a failure. */
  requestValue(): void;
}

export function createLazyResource<Value>(loadValue: () => Promise<Value>): LazyResource<Value> {
  const store = createStore<ResourceState<Value>>(() => ({ hasFailed: false }));
  let isRequested = false;

  function handleFailure() {
    isRequested = false;
    store.setState({ hasFailed: true });
  }

  function requestValue() {
    if (isRequested) return;
    isRequested = true;
    store.setState({ hasFailed: false });
    loadValue().then((value) => store.setState({ value }), handleFailure);
  }

  return { store, requestValue };
}
