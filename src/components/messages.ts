import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { getErrorText } from '../i18n/getErrorText';
import { i18n } from '../i18n/i18n';

const ERROR_DURATION_MS = 5000;

export function playConfirmationHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}

export function showSuccess(message: string): void {
  playConfirmationHaptic();
  showMessage({ message, type: 'success' });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showError(error: unknown): void {
  const message = getErrorText(error);
  showMessage({ message, type: 'danger', duration: ERROR_DURATION_MS });
  AccessibilityInfo.announceForAccessibility(message);
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
  showSuccess(i18n.t('copied'));
}
