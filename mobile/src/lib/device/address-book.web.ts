/** A browser cannot write to the address book, so the caller exports a vCard. */
export async function addToAddressBook(): Promise<boolean> {
  return false;
}
