import type { Language } from '../language';

const ENGLISH_TEXTS = {
  emailTitle: 'Sign in',
  emailIntroduction:
    'Enter the e-mail address that the chamber has for you. We will send you a six-digit code.',
  emailLabel: 'E-mail address',
  sendCode: 'Send code',
  codeTitle: 'Check your e-mail',
  codeIntroduction: (minutes: number): string =>
    `If this address belongs to a member, a code is on its way. It is valid for ${minutes} minutes.`,
  codeLabel: 'Six-digit code',
  signIn: 'Sign in',
  sendNewCode: 'Send a new code',
  changeAddress: 'Use another address',
  help: 'Need help? Write to us:',
  fieldErrors: {
    invalidEmail: 'Enter an e-mail address, such as name@example.com.',
    tooManyCodes: 'Too many codes were requested for this address. Try again later.',
    malformedCode: 'Enter the six digits from the e-mail.',
    wrongCode: 'That code is not right. Check the newest e-mail and try again.',
    expiredCode: 'That code is no longer valid. Ask for a new one.',
  },
  expiredTitle: 'This sign-in is no longer valid',
  expiredAdvice: 'Close this window and sign in again from the app.',
  rateLimitedTitle: 'Too many attempts',
  rateLimitedAdvice: 'Wait a minute, then go back and try again.',
  unavailableTitle: 'Sign-in is not available right now',
  unavailableAdvice: 'Close this window and try again in a few minutes.',
  mailSubject: (chamberName: string): string => `Your sign-in code for ${chamberName}`,
  mailText: (code: string, minutes: number): string =>
    `Your sign-in code is ${code}\n\n` +
    `It is valid for ${minutes} minutes. Do not share it with anyone.\n\n` +
    'If you did not ask for it, you can ignore this e-mail.\n',
};

export type SignInTexts = typeof ENGLISH_TEXTS;
export type FieldError = keyof SignInTexts['fieldErrors'];

const GERMAN_TEXTS: SignInTexts = {
  emailTitle: 'Anmelden',
  emailIntroduction:
    'Geben Sie die E-Mail-Adresse ein, die bei der Kammer hinterlegt ist. ' +
    'Wir senden Ihnen einen sechsstelligen Code.',
  emailLabel: 'E-Mail-Adresse',
  sendCode: 'Code senden',
  codeTitle: 'Prüfen Sie Ihre E-Mails',
  codeIntroduction: (minutes) =>
    `Gehört diese Adresse zu einem Mitglied, ist ein Code unterwegs. Er gilt ${minutes} Minuten.`,
  codeLabel: 'Sechsstelliger Code',
  signIn: 'Anmelden',
  sendNewCode: 'Neuen Code senden',
  changeAddress: 'Andere Adresse verwenden',
  help: 'Brauchen Sie Hilfe? Schreiben Sie uns:',
  fieldErrors: {
    invalidEmail: 'Geben Sie eine E-Mail-Adresse ein, etwa name@example.com.',
    tooManyCodes:
      'Für diese Adresse wurden zu viele Codes angefordert. Versuchen Sie es später erneut.',
    malformedCode: 'Geben Sie die sechs Ziffern aus der E-Mail ein.',
    wrongCode: 'Der Code stimmt nicht. Prüfen Sie die neueste E-Mail und versuchen Sie es erneut.',
    expiredCode: 'Der Code ist nicht mehr gültig. Fordern Sie einen neuen an.',
  },
  expiredTitle: 'Diese Anmeldung ist nicht mehr gültig',
  expiredAdvice: 'Schließen Sie dieses Fenster und melden Sie sich in der App erneut an.',
  rateLimitedTitle: 'Zu viele Versuche',
  rateLimitedAdvice: 'Warten Sie eine Minute, gehen Sie dann zurück und versuchen Sie es erneut.',
  unavailableTitle: 'Die Anmeldung ist gerade nicht möglich',
  unavailableAdvice: 'Schließen Sie dieses Fenster und versuchen Sie es in einigen Minuten erneut.',
  mailSubject: (chamberName) => `Ihr Anmeldecode für ${chamberName}`,
  mailText: (code, minutes) =>
    `Ihr Anmeldecode lautet ${code}\n\n` +
    `Er gilt ${minutes} Minuten. Geben Sie ihn an niemanden weiter.\n\n` +
    'Wenn Sie ihn nicht angefordert haben, können Sie diese E-Mail ignorieren.\n',
};

export const SIGN_IN_TEXTS: Record<Language, SignInTexts> = { en: ENGLISH_TEXTS, de: GERMAN_TEXTS };
