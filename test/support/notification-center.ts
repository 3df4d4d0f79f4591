import type * as ExpoNotifications from 'expo-notifications';
import type {
  NotificationPermissionsStatus,
  NotificationRequest,
  NotificationRequestInput,
  NotificationResponse,
} from 'expo-notifications';

/** Stands in for the system behind a mocked expo-notifications. The user accepts every prompt. */
export function installNotificationCenter(api: jest.Mocked<typeof ExpoNotifications>) {
  const tapListeners = new Set<(response: NotificationResponse) => void>();
  let lastResponse: NotificationResponse | null = null;
  const center = {
    permission: { granted: true, canAskAgain: true },
    pendingRequests: new Map<string, NotificationRequestInput>(),
    tapNotification(request: NotificationRequestInput) {
      const response = { notification: { request } } as NotificationResponse;
      lastResponse = response;
      tapListeners.forEach((listener) => listener(response));
    },
  };

  api.getPermissionsAsync.mockImplementation(
    async () => center.permission as NotificationPermissionsStatus,
  );
  api.requestPermissionsAsync.mockImplementation(() => {
    center.permission.granted = center.permission.canAskAgain;
    return api.getPermissionsAsync();
  });
  api.scheduleNotificationAsync.mockImplementation(async (request) => {
    center.pendingRequests.set(request.identifier!, request);
    return request.identifier!;
  });
  api.cancelScheduledNotificationAsync.mockImplementation(
    async (identifier) => void center.pendingRequests.delete(identifier),
  );
  api.getAllScheduledNotificationsAsync.mockImplementation(
    async () => [...center.pendingRequests.values()] as NotificationRequest[],
  );
  api.getLastNotificationResponse.mockImplementation(() => lastResponse);
  api.clearLastNotificationResponse.mockImplementation(() => {
    lastResponse = null;
  });
  api.addNotificationResponseReceivedListener.mockImplementation((listener) => {
    tapListeners.add(listener);
    return { remove: () => void tapListeners.delete(listener) };
  });
  return center;
}
