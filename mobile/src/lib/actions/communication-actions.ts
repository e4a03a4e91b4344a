import { setStringAsync } from 'expo-clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { t } from 'i18next';
import { addToAddressBook } from '../device/address-book';
import { openDialler, openMailComposer } from '../device/dialler';
import { shareFile } from '../device/file-export';
import type { ContactCard } from '../format/contact-card';
import { createVCardFile } from '../format/vcard';
import { showErrorToast, showToast } from '../toasts';

export interface PhoneNumber {
  phone: string | null;
  dial: string | null;
}

export async function copyText(text: string, confirmation: string): Promise<void> {
  const isCopied = await setStringAsync(text).catch(() => false);
  showToast(isCopied ? confirmation : t('errors.unknown'));
}

export function copyPhoneNumber({ phone, dial }: PhoneNumber): Promise<void> {
  return copyText(dial ?? phone ?? '', t('communication.numberCopied'));
}

export function copyEmail(email: string): Promise<void> {
  return copyText(email, t('communication.emailCopied'));
}

/** A number that is not certain is copied, never dialled. */
export async function callNumber(number: PhoneNumber): Promise<void> {
  const isDiallerOpen = number.dial !== null && (await openDialler(number.dial));
  if (!isDiallerOpen) await copyPhoneNumber(number);
}

export async function writeEmail(email: string): Promise<void> {
  if (!(await openMailComposer(email))) await copyEmail(email);
}

export async function openWebPage(url: string): Promise<void> {
  await openBrowserAsync(url, { windowFeatures: { noopener: true } }).catch(showErrorToast);
}

export async function saveContactCard(card: ContactCard): Promise<void> {
  // With limited contacts access, permission is granted and the write can still fail.
  const isSaved = await addToAddressBook(card).catch(() => false);
  if (isSaved) showToast(t('communication.saved'));
  else await shareFile(createVCardFile(card)).catch(showErrorToast);
}
