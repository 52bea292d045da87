import 'expo';

// Metro's hook for loading split bundles. The code that several of them share comes with the first, not at start-up.
const metro = globalThis as unknown as { __loadBundleAsync: (path: string) => Promise<unknown> };
const load = metro.__loadBundleAsync;
const shared = document.querySelector<HTMLMetaElement>('meta[name=shared-code]')?.content;

if (shared) metro.__loadBundleAsync = (path) => load(shared).then(() => load(path));
