import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import AppError from '../domain/AppError';

/** The system event editor needs no permission on Android or from iOS 17. */
const requiresPermission = () => Platform.OS === 'ios' && parseInt(Platform.Version, 10) < 17;

const deviceCalendar = {
  /** Android cannot tell a save from a cancel, so `isCancelled` is false for both. */
  async openEventEditor({ startsAt, endsAt, ...details }) {
    if (requiresPermission() && !(await requestCalendarPermissionsAsync()).granted) {
      throw new AppError('permissionDenied', 'Calendar permission is not granted');
    }
    const { action } = await createEventInCalendarAsync({
      ...details,
      startDate: new Date(startsAt),
      endDate: new Date(endsAt),
    });
    return { isCancelled: action === 'canceled' };
  },
};

export default deviceCalendar;
