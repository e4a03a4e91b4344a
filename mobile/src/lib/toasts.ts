import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { describeError } from './format/error-text';

const TOAST_DURATION_MS = 4000;
const ACTION_TOAST_DURATION_MS = 10_000;

export interface ToastOptions {
  action?: { label: string; onPress: () => void };
  position?: 'top' | 'bottom';
}

export function showToast(text: string, { action, position = 'bottom' }: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(text);
  Toast.show({
    type: 'info',
    text1: text,
    position,
    props: { action },
    visibilityTime: action ? ACTION_TOAST_DURATION_MS : TOAST_DURATION_MS,
  });
}

export function showErrorToast(error: Error): void {
  showToast(describeError(error));
}
