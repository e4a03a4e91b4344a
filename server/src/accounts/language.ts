const LANGUAGES = ['en', 'de'] as const;
export type Language = (typeof LANGUAGES)[number];

function isLanguage(code: string | undefined): code is Language {
  return LANGUAGES.some((language) => language === code);
}

/** Takes the first supported language of OIDC's `ui_locales`, then of Accept-Language. */
export function selectLanguage(uiLocales: unknown, acceptLanguage = ''): Language {
  const tags = `${uiLocales ?? ''} ${acceptLanguage}`.toLowerCase().split(/[\s,]+/);
  return tags.map((tag) => tag.split(/[-_;]/)[0]).find(isLanguage) ?? 'en';
}
