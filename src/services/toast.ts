import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export type ToastKind = 'success' | 'error';

export interface ToastAction {
  label: string;
  run(): void;
}

function show(type: ToastKind, message: string, action?: ToastAction): void {
  const visibilityTime = action ? 8000 : type === 'error' ? 5000 : 2200;
  Toast.show({ type, text1: message, visibilityTime, props: { action } });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  done: (message: string, action?: ToastAction): void => show('success', message, action),
  failed: (message: string, action?: ToastAction): void => show('error', message, action),
  hide: (): void => Toast.hide(),
};
