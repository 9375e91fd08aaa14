import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

// A phone without a vibrator must not fail a sale.
const feel = (feedback: Promise<void>) => void feedback.catch(() => {});

export const haptics = {
  tap: () => feel(selectionAsync()),
  success: () => feel(notificationAsync(NotificationFeedbackType.Success)),
  warning: () => feel(notificationAsync(NotificationFeedbackType.Warning)),
};
