import type { Push, PushSender } from '@chamberline/server/push/push-sender';

export class MemoryPushSender implements PushSender {
  readonly sentPushes: Push[] = [];

  async sendPush(push: Push): Promise<'delivered'> {
    this.sentPushes.push(push);
    return 'delivered';
  }
}
