import * as Haptics from 'expo-haptics';

/** Haptic feedback is optional: a device without it must not fail the action that asked for it. */
function ignoreFailure(promise) {
  return promise.catch(() => {});
}

export const haptics = {
  playConfirm: () => ignoreFailure(Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium)),
  playSelection: () => ignoreFailure(Haptics.selectionAsync()),
  playAlert: () =>
    ignoreFailure(Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)),
};
