const HTTP_SCHEME = /^https?:\/\//i;
const HOST_AND_PATH = /^[^\s/\\?#@:.]+(\.[^\s/\\?#@:.]+)+(:\d+)?([/?#]\S*)?$/;

/** Returns an http or https URL for a website as staff typed it, or null for any other text. */
export function parseWebsiteUrl(website: string): string | null {
  const scheme = HTTP_SCHEME.exec(website)?.[0].toLowerCase() ?? 'https://';
  const hostAndPath = website.replace(HTTP_SCHEME, '');
  return HOST_AND_PATH.test(hostAndPath) ? scheme + hostAndPath : null;
}
