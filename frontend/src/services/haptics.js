import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

export const haptics = {
  notifySuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
