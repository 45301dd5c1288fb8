import * as Haptics from 'expo-haptics';

const HAPTIC_PLAYERS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export function playHaptic(type: keyof typeof HAPTIC_PLAYERS): void {
  // A device without a vibration motor rejects, and the action must go ahead regardless.
  HAPTIC_PLAYERS[type]().catch(() => undefined);
}
