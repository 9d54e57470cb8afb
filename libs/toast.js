import { AccessibilityInfo } from 'react-native';
import { showMessage } from 'react-native-flash-message';

import { getErrorMessage } from './errors';

/** `type` is 'default', 'success' or 'danger'. */
export function showToast(message, type = 'default') {
  showMessage({ message, type });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error) {
  showToast(getErrorMessage(error), 'danger');
}
