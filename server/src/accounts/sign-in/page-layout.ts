import { NATIVE_REDIRECT_URI } from '@chamberline/contract/accounts';
import type { Settings } from '../../settings';
import type { Language } from '../language';
import { html, type Html } from './html';
import { ASSETS_ROUTE, getBasePath } from './paths';
import { SIGN_IN_TEXTS } from './texts';

export interface PageContext {
  settings: Settings;
  language: Language;
}

export function createPageHeaders({ PUBLIC_URL, WEB_APP_URL }: Settings): Record<string, string> {
  // Browsers apply form-action to every redirect that follows a submission.
  const formTargets = [new URL(PUBLIC_URL).origin, new URL(NATIVE_REDIRECT_URI).protocol];
  if (WEB_APP_URL) formTargets.push(new URL(WEB_APP_URL).origin);
  return {
    'content-type': 'text/html; charset=utf-8',
    'cache-control': 'no-store',
    'content-security-policy':
      "default-src 'none'; style-src 'self'; font-src 'self'; img-src data:; base-uri 'none'; " +
      `frame-ancestors 'none'; form-action 'self' ${formTargets.join(' ')}`,
  };
}

export function renderPage(
  { settings, language }: PageContext,
  title: string,
  content: Html,
): string {
  return html`<!doctype html>
    <html lang="${language}">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · ${settings.CHAMBER_NAME}</title>
        <link rel="icon" href="data:," />
        <link rel="stylesheet" href="${getBasePath(settings)}${ASSETS_ROUTE}/sign-in.css" />
      </head>
      <body>
        <header>
          <svg viewBox="0 0 24 24" aria-hidden="true">
            <path d="M3 9l9-6 9 6zM6 13v4M12 13v4M18 13v4M3 21h18" />
          </svg>
          ${settings.CHAMBER_NAME}
        </header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
        <footer>
          ${SIGN_IN_TEXTS[language].help}
          <a href="mailto:${settings.CHAMBER_EMAIL}">${settings.CHAMBER_EMAIL}</a>
        </footer>
      </body>
    </html>`.markup;
}
