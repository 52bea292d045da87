import { AccessibilityInfo } from 'react-native';

import type { NoticeAction } from '../display/NoticeBox';

export type ToastMessage = { text: string; failed?: boolean; action?: NoticeAction };

let show: ((message: ToastMessage) => void) | undefined;

export function showToastMessage(text: string, options?: Omit<ToastMessage, 'text'>) {
  show?.({ text, ...options });
  AccessibilityInfo.announceForAccessibility(text);
}

export function onToastMessage(listener: typeof show) {
  show = listener;
}
