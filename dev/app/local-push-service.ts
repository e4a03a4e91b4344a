import type { PushTarget } from '@chamberline/contract/push';
import { onlineManager } from '@tanstack/react-query';
import type { PushService } from '@/lib/device/push-service';

const POLL_INTERVAL_MS = 1000;

/** Stands in for APNs and FCM: it holds a fake token and polls the dev server for its pushes. */
export function createLocalPushService(apiUrl: string): PushService {
  let token: string | null = null;

  async function fetchPushes(): Promise<{ target: PushTarget }[]> {
    if (!token || !onlineManager.isOnline()) return [];
    const url = `${apiUrl}/dev/pushes/${encodeURIComponent(token)}`;
    const response = await fetch(url).catch(() => null);
    return response?.ok ? response.json() : [];
  }

  return {
    async register(userId) {
      token = `local-${userId}`;
      return { token, platform: 'ios' };
    },
    async unregister() {
      token = null;
    },
    onReceive(handler) {
      const timer = setInterval(async () => {
        for (const { target } of await fetchPushes()) handler({ target, wasTapped: false });
      }, POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    permissionState: async () => 'granted',
  };
}
