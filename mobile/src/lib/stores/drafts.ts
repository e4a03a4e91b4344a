/** Unsent form values by form key. They outlive their screen, until sign-out or a restart. */
export const drafts = new Map<string, object>();
