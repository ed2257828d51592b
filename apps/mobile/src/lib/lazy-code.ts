import { useEffect } from 'react';
import { useStore } from 'zustand';
import { createStore, type StoreApi } from 'zustand/vanilla';

/** Has neither while the code is on its way. */
export interface Loading<Code> {
  code?: Code;
  /** There once loading has failed. */
  retry?(): void;
}

interface LazyCode<Code> {
  load(): void;
  store: StoreApi<Loading<Code>>;
}

/** Unlike `lazy`, it can try again, and code that has arrived shows no fallback. */
export function lazyCode<Code>(fetchCode: () => Promise<Code>): LazyCode<Code> {
  const store = createStore<Loading<Code>>(() => ({}));
  let started = false;

  function fail(): void {
    started = false;
    store.setState({ retry: load }, true);
  }

  function load(): void {
    if (!started) {
      started = true;
      store.setState({}, true);
      fetchCode().then(code => store.setState({ code }, true), fail);
    }
  }

  return { load, store };
}

/** Loads the code, or tries again, whenever it comes to be `wanted`. */
export function useLazyCode<Code>(
  { load, store }: LazyCode<Code>,
  wanted = true
): Loading<Code> {
  useEffect(() => {
    if (wanted) {
      load();
    }
  }, [load, wanted]);

  return useStore(store);
}
