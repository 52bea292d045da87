// React Compiler lifts a nested component's callbacks out of the function whose variables they use.
'use no memo';

import { type ComponentType, useEffect, useState, useSyncExternalStore } from 'react';

/**
 * Keeps code out of the first web bundle. React.lazy would do, but Suspense holds what has arrived back for 300 ms.
 */
export function lazyModule<Module extends object>(importModule: () => Promise<Module>) {
  let loaded: Module | undefined;
  const listeners = new Set<() => void>();

  async function load() {
    loaded ??= await importModule();
    listeners.forEach((listener) => listener());
    return loaded;
  }

  function subscribe(listener: () => void) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  }

  /** Is drawn once something else has loaded the module. */
  function onceLoaded<Props extends object>(pick: (module: Module) => ComponentType<Props>) {
    const picked = () => loaded && pick(loaded);
    return function OnceLoaded(props: Props) {
      const Loaded = useSyncExternalStore(subscribe, picked);
      return Loaded ? <Loaded {...props} /> : null;
    };
  }

  /** Loads the module when it is drawn. A failure goes to the screen's error page. */
  function component<Props extends object>(pick: (module: Module) => ComponentType<Props>) {
    const OnceLoaded = onceLoaded(pick);
    return function Loading(props: Props) {
      const [failure, setFailure] = useState<unknown>();
      useEffect(() => void (loaded ?? load().catch(setFailure)), []);
      if (failure) throw failure;
      return <OnceLoaded {...props} />;
    };
  }

  return { load, onceLoaded, component };
}
