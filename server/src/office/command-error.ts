/** A failure that the user can correct. Its message is printed as it is. */
export class CommandError extends Error {}
