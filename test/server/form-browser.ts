import { CookieJar } from 'tough-cookie';

export type Fetch = (url: string, init?: RequestInit) => Promise<Response>;

export interface Page {
  url: URL;
  status: number;
  html: string;
  headers: Headers;
}

/** A browser without script: it keeps cookies, and follows redirects until one leaves the origin. */
export function createFormBrowser(fetchUrl: Fetch) {
  const cookieJar = new CookieJar();

  async function openPage(url: URL, init: RequestInit = {}): Promise<Page> {
    const cookie = await cookieJar.getCookieString(url.href);
    const response = await fetchUrl(url.href, { ...init, headers: { cookie }, redirect: 'manual' });
    const { status, headers } = response;
    for (const header of headers.getSetCookie()) await cookieJar.setCookie(header, url.href);

    const page = { url, status, headers, html: await response.text() };
    const location = headers.get('location');
    if (!location) return page;
    const nextUrl = new URL(location, url);
    return nextUrl.origin === url.origin ? openPage(nextUrl) : { ...page, url: nextUrl };
  }

  /** Submits the first form of `page`. */
  function submitForm(page: Page, fields: Record<string, string>) {
    const action = /<form[^>]* action="([^"]+)"/.exec(page.html)?.[1];
    if (!action) throw new Error(`No form on ${page.url} (status ${page.status}):\n${page.html}`);
    const body = new URLSearchParams(fields);
    return openPage(new URL(action, page.url), { method: 'POST', body });
  }

  return { openPage, submitForm };
}
