import type { Message, Thread } from '@chamberline/contract/mailbox';
import type { Generated } from 'kysely';

export interface MailboxTables {
  /** The last four columns summarise the messages, and change only under the row's lock. */
  threads: {
    id: string;
    memberId: string;
    subject: string;
    topic: string;
    state: Generated<Thread['state']>;
    lastMessageAt: Generated<Date>;
    snippet: Generated<string>;
    isAnswered: Generated<boolean>;
    unreadCount: Generated<number>;
  };
  messages: {
    id: string;
    threadId: string;
    sequenceNumber: Generated<number>;
    sender: Message['sender'];
    body: string;
    /** Tells a repeated request from another one with the same id. */
    contentHash: string;
    sentAt: Generated<Date>;
    /** When the member read it. Always null on the member's own messages. */
    readAt: Date | null;
  };
  attachments: {
    id: Generated<string>;
    messageId: string;
    position: number;
    name: string;
    mimeType: string;
    sizeBytes: number;
    content: Buffer;
  };
}
