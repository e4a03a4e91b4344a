import type { PushService } from './push-service';

/** APNs and FCM device tokens do not exist in a browser, and the mailbox says so. */
export function createExpoPushService(): PushService {
  return {
    register: async () => null,
    unregister: async () => {},
    onReceive: () => () => {},
    permissionState: async () => 'unsupported',
  };
}
