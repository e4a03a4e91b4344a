import { pushTargetSchema, pushTokenSchema } from '@chamberline/contract/push';
import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { PushPermission, PushService, ReceivedPush } from './push-service';

async function getPermission(): Promise<PushPermission> {
  return (await Notifications.getPermissionsAsync()).status;
}

function subscribeToPushes(handler: (push: ReceivedPush) => void): () => void {
  function deliverPush({ request }: Notifications.Notification, wasTapped: boolean): void {
    const target = pushTargetSchema.safeParse(request.content.data).data;
    if (target) handler({ target, wasTapped });
  }

  // On a cold start, one tap can be both the last response and a listener event.
  let lastTappedId: string | undefined;
  function handleTap({ notification }: Notifications.NotificationResponse): void {
    if (notification.request.identifier === lastTappedId) return;
    lastTappedId = notification.request.identifier;
    Notifications.clearLastNotificationResponse();
    deliverPush(notification, true);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleTap(launchResponse);
  const subscriptions = [
    Notifications.addNotificationResponseReceivedListener(handleTap),
    Notifications.addNotificationReceivedListener((received) => deliverPush(received, false)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

export function createExpoPushService(): PushService {
  return {
    async register() {
      if (Platform.OS === 'android') {
        // Android 13 shows the permission prompt only once a channel exists.
        await Notifications.setNotificationChannelAsync('default', {
          name: t('push.channelName'),
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const { granted } = await Notifications.requestPermissionsAsync();
      if (!granted) return null;
      const { data, type } = await Notifications.getDevicePushTokenAsync();
      return pushTokenSchema.parse({ token: data, platform: type });
    },
    unregister: () => Notifications.unregisterForNotificationsAsync(),
    onReceive: subscribeToPushes,
    permissionState: getPermission,
  };
}
