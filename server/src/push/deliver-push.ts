import type { PushTarget } from '@chamberline/contract/push';
import type { Language } from '../accounts/language';
import type { ServerContext } from '../context';
import type { PushJob } from './push-queue';
import { deletePushToken, listPushRecipients } from './push-token-store';

// A push passes through Apple or Google and shows on a lock screen, so it holds no content.
const PUSH_BODIES: Record<Language, Record<PushTarget['type'], string>> = {
  en: { thread: 'You have a new message.', notice: 'There is a decision on your notice.' },
  de: { thread: 'Sie haben eine neue Nachricht.', notice: 'Über Ihre Meldung wurde entschieden.' },
};

export async function deliverPush(
  { database, services, settings }: ServerContext,
  { memberId, pushTokenId, target }: PushJob,
): Promise<void> {
  // Since the job was queued, the member may have signed out or switched push off.
  const recipients = await listPushRecipients(database, memberId);
  const recipient = recipients.find(({ id }) => id === pushTokenId);
  if (!recipient || !services.pushSender) return;

  const { token, platform, language } = recipient;
  const outcome = await services.pushSender.sendPush({
    token,
    platform,
    title: settings.CHAMBER_NAME,
    body: PUSH_BODIES[language][target.type],
    target,
  });
  if (outcome === 'invalid_token') await deletePushToken(database, memberId, token);
}
