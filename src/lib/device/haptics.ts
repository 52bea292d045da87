import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { Platform } from 'react-native';

export function hapticFeedback(outcome: 'Success' | 'Error') {
  if (Platform.OS !== 'web') void notificationAsync(NotificationFeedbackType[outcome]);
}
