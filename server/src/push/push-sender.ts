import type { PushTarget, PushToken } from '@chamberline/contract/push';

export interface Push extends PushToken {
  title: string;
  body: string;
  target: PushTarget;
}

export interface PushSender {
  /** Throws when the push should be retried. */
  sendPush(push: Push): Promise<'delivered' | 'invalid_token'>;
}
