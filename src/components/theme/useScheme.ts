import { useColorScheme } from 'react-native';

import { useStored } from '@/store/appStore';

import { PALETTES } from './palette';

export function useScheme() {
  const theme = useStored((state) => state.settings.theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return theme === 'system' ? system : theme;
}

/** For what takes a colour as a value. Everything else uses class names. */
export const usePalette = () => PALETTES[useScheme()];
