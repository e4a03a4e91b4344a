export type MailboxTables = Record<never, never>;
