import type { PushTarget, PushToken } from '@chamberline/contract/push';

export type PushPermission = 'granted' | 'denied' | 'undetermined' | 'unsupported';

export interface ReceivedPush {
  target: PushTarget;
  /** True when the user tapped the system notification; false when it arrived in the foreground. */
  wasTapped: boolean;
}

export interface PushService {
  /** Prompts for permission if it is undetermined. Resolves to null without permission. */
  register(userId: string): Promise<PushToken | null>;
  unregister(): Promise<void>;
  /** Also delivers the push that launched the app, once. Returns the unsubscribe function. */
  onReceive(handler: (push: ReceivedPush) => void): () => void;
  permissionState(): Promise<PushPermission>;
}
