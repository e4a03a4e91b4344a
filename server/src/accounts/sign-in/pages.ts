import { CODE_TTL_MINUTES } from './codes';
import { html } from './html';
import { type PageContext, renderPage } from './page-layout';
import { type FieldError, SIGN_IN_TEXTS } from './texts';

export interface FormContext extends PageContext {
  signInPath: string;
}

export function renderEmailPage(context: FormContext, email = '', error?: FieldError): string {
  const texts = SIGN_IN_TEXTS[context.language];
  const content = html`
    <p>${texts.emailIntroduction}</p>
    <form method="post" action="${context.signInPath}" novalidate>
      <label for="email">${texts.emailLabel}</label>
      <input
        id="email"
        name="email"
        type="email"
        value="${email}"
        autocomplete="email"
        autocapitalize="none"
        spellcheck="false"
        required
        autofocus
        aria-invalid="${error ? 'true' : 'false'}"
        aria-describedby="error"
      />
      <p id="error" class="error" role="alert">${error ? texts.fieldErrors[error] : ''}</p>
      <button type="submit" class="primary">${texts.sendCode}</button>
    </form>
  `;
  return renderPage(context, texts.emailTitle, content);
}

export function renderCodePage(context: FormContext, email: string, error?: FieldError): string {
  const texts = SIGN_IN_TEXTS[context.language];
  const content = html`
    <p class="address">${email}</p>
    <p>${texts.codeIntroduction(CODE_TTL_MINUTES)}</p>
    <form method="post" action="${context.signInPath}/code" novalidate>
      <label for="code">${texts.codeLabel}</label>
      <input
        id="code"
        name="code"
        type="text"
        inputmode="numeric"
        autocomplete="one-time-code"
        required
        autofocus
        aria-invalid="${error ? 'true' : 'false'}"
        aria-describedby="error"
      />
      <p id="error" class="error" role="alert">${error ? texts.fieldErrors[error] : ''}</p>
      <button type="submit" class="primary">${texts.signIn}</button>
    </form>
    <form method="post" action="${context.signInPath}">
      <button type="submit" name="email" value="${email}" class="secondary">
        ${texts.sendNewCode}
      </button>
      <a class="button" href="${context.signInPath}">${texts.changeAddress}</a>
    </form>
  `;
  return renderPage(context, texts.codeTitle, content);
}

function getErrorKind(statusCode: number): 'unavailable' | 'rateLimited' | 'expired' {
  if (statusCode >= 500) return 'unavailable';
  return statusCode === 429 ? 'rateLimited' : 'expired';
}

export function renderErrorPage(context: PageContext, statusCode: number): string {
  const texts = SIGN_IN_TEXTS[context.language];
  const kind = getErrorKind(statusCode);
  return renderPage(context, texts[`${kind}Title`], html`<p>${texts[`${kind}Advice`]}</p>`);
}
