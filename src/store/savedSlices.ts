import AsyncStorage from '@react-native-async-storage/async-storage';

type SavedSlice = 'settings' | 'account';

export const loadSavedSlice = async <T>(slice: SavedSlice) =>
  JSON.parse((await AsyncStorage.getItem(slice)) ?? '{}') as Partial<T>;
