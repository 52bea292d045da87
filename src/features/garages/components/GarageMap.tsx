import { Platform } from 'react-native';

import { PlottedPins } from './PlottedPins';
import { StreetMap } from './StreetMap';

// Google's map crashes the app when it mounts without a key.
export const GarageMap =
  Platform.OS === 'android' && !process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY ? PlottedPins : StreetMap;
