import * as Haptics from 'expo-haptics';

// Feedback is optional, so a device without a haptic engine is not an error.
function ignoreError(): void {}

export function playSuccessHaptic(): void {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success).catch(ignoreError);
}

export function playSelectionHaptic(): void {
  Haptics.selectionAsync().catch(ignoreError);
}
