/** A browser cannot write to a calendar, so the caller exports an iCalendar file. */
export async function addToCalendar(): Promise<boolean> {
  return false;
}
