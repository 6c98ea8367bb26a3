import * as Haptics from "expo-haptics";

const effects = {
  selection: () => Haptics.selectionAsync(),
  like: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  save: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  reorder: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Rigid),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

export const playHaptic = (effect: keyof typeof effects): void => {
  // A device without a vibration motor rejects; the action itself has still succeeded.
  effects[effect]().catch(() => undefined);
};
