import { requireOptionalNativeModule } from 'expo';

/** Hands the JSON to modules/home-widgets, which redraws the widgets. Expo Go lacks that module. */
export async function storeForWidgets(json: string) {
  await requireOptionalNativeModule<{ store: (json: string) => Promise<void> }>('HomeWidgets')?.store(json);
}
