import type { Tag } from 'sanitize-html';

const BLOCK_TAGS = ['p', 'div', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'blockquote', 'pre', 'hr'];
const LIST_TAGS = ['ul', 'ol', 'li', 'dl', 'dt', 'dd'];
const TABLE_TAGS = ['table', 'caption', 'thead', 'tbody', 'tfoot', 'tr', 'th', 'td'];
const INLINE_TAGS = ['a', 'br', 'strong', 'b', 'em', 'i', 'u', 's', 'del', 'sub', 'sup', 'code'];
const LINK_SCHEMES = ['http', 'https', 'mailto', 'tel'];
// The app's renderer is recursive.
const MAX_NESTING_DEPTH = 30;

/** Makes the link absolute. A link that the app cannot open becomes its text. */
function resolveLink(href: string | undefined, articleUrl: string): Tag {
  const url = href ? URL.parse(href, articleUrl || undefined) : null;
  return url && LINK_SCHEMES.some((scheme) => url.protocol === `${scheme}:`)
    ? { tagName: 'a', attribs: { href: url.href } }
    : { tagName: 'span', attribs: {} };
}

/** Keeps text markup and links. Nothing that remains runs a script or loads a resource. */
export async function sanitiseNewsHtml(html: string, articleUrl: string): Promise<string> {
  const { default: sanitizeHtml } = await import('sanitize-html');
  return sanitizeHtml(html, {
    allowedTags: [...BLOCK_TAGS, ...LIST_TAGS, ...TABLE_TAGS, ...INLINE_TAGS],
    allowedAttributes: { a: ['href'] },
    allowedSchemes: LINK_SCHEMES,
    nestingLimit: MAX_NESTING_DEPTH,
    transformTags: { a: (_tagName, { href }) => resolveLink(href, articleUrl) },
  });
}
