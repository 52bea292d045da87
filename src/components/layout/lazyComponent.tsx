import { type ComponentType, useEffect, useState } from 'react';

/**
 * Keeps a component's code out of the first web bundle. React.lazy would do, but Suspense holds
 * what has arrived back for 300 ms.
 */
export function lazyComponent<Props extends object>(load: () => Promise<ComponentType<Props>>) {
  let loaded: ComponentType<Props> | undefined;
  const preload = async () => (loaded = await load());

  function Lazy(props: Props) {
    const [state, setState] = useState<{ Loaded?: ComponentType<Props>; error?: unknown }>({ Loaded: loaded });
    const { Loaded, error } = state;
    useEffect(() => {
      if (!Loaded)
        preload().then(
          (component) => setState({ Loaded: component }),
          (failure: unknown) => setState({ error: failure }),
        );
    }, [Loaded]);
    if (error) throw error;
    return Loaded ? <Loaded {...props} /> : null;
  }
  return Object.assign(Lazy, { preload });
}
