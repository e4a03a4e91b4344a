import { putPushToken } from '../api/account';
import { getAppServices } from '../app-services';
import { queryClient } from '../query/query-client';

export const PUSH_PERMISSION_KEY = ['push-permission'];

/** Prompts for permission if the user has not decided yet. */
export async function registerForPush(userId: string): Promise<void> {
  const pushToken = await getAppServices().push.register(userId);
  await queryClient.invalidateQueries({ queryKey: PUSH_PERMISSION_KEY });
  if (pushToken) await putPushToken(userId, pushToken);
}

/** Never prompts. Tokens change, and permission can be granted later in the system settings. */
export async function renewPushRegistration(userId: string): Promise<void> {
  if ((await getAppServices().push.permissionState()) === 'granted') await registerForPush(userId);
}
