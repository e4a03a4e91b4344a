import type { Push, PushSender } from '@chamberline/server/push/push-sender';

export class MemoryPushSender implements PushSender {
  sentPushes: Push[] = [];

  async sendPush(push: Push): Promise<'delivered'> {
    this.sentPushes.push(push);
    return 'delivered';
  }

  /** Returns the pushes sent to `token`, and forgets them. */
  takePushes(token: string): Push[] {
    const pushes = this.sentPushes.filter((push) => push.token === token);
    this.sentPushes = this.sentPushes.filter((push) => push.token !== token);
    return pushes;
  }
}
