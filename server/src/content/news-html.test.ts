import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sanitiseNewsHtml } from './news-html';

const ARTICLE_URL = 'https://chamber.example/news/grant';

test.each([
  '<h2>Title</h2><p>Some <strong>bold</strong> &amp; <em>slanted</em> text</p>',
  '<ul><li>One</li></ul><table><tr><td>Two</td></tr></table>',
  '<a href="https://other.example/a?b=1">Link</a>',
  '<a href="mailto:desk@chamber.example">Mail</a><a href="tel:+442079460000">Call</a>',
])('keeps %s', async (html) => {
  expect(await sanitiseNewsHtml(html, ARTICLE_URL)).toBe(html);
});

test.each([
  ['<p onclick="run()" style="background:url(//other.example)">A</p>', '<p>A</p>'],
  ['A<script>run()</script><style>@import "//other.example"</style>', 'A'],
  ['A<img src="https://other.example/pixel.gif"><iframe src="//other.example"></iframe>', 'A'],
  ['<a href="jav&#x09;ascript:run()">A</a>', 'A'],
  ['<a href="chamberline://sign-in/callback">A</a> <b>B</b>', 'A <b>B</b>'],
  ['<a name="top">A</a><a href="https://a.example/">B</a>', 'A<a href="https://a.example/">B</a>'],
])('reduces %s to its text markup', async (html, expectedHtml) => {
  expect(await sanitiseNewsHtml(html, ARTICLE_URL)).toBe(expectedHtml);
});

test('resolves a relative link against the article URL', async () => {
  expect(await sanitiseNewsHtml('<a href="/form">Form</a>', ARTICLE_URL)).toBe(
    '<a href="https://chamber.example/form">Form</a>',
  );
});

test('keeps only the text of a relative link when there is no article URL', async () => {
  expect(await sanitiseNewsHtml('<a href="/form">Form</a>', '')).toBe('Form');
});

test('limits nesting and keeps the innermost text', async () => {
  const html = await sanitiseNewsHtml(`${'<div>'.repeat(100)}A`, '');
  expect(html).toBe(`${'<div>'.repeat(30)}A${'</div>'.repeat(30)}`);
});

test('no mix of markup fragments leaves a tag or attribute outside the allow list', async () => {
  const fragment = fc.constantFrom(
    ...['<', '>', '</', '/>', '"', "'", '=', ' ', '<!--', '-->', '&lt;', 'text'],
    ...['<a ', '</a>', '<p ', '<img ', '<svg>', '<script>', '</script>', '<textarea>', '<xmp>'],
    ...['href=', 'src=', 'onerror=', 'style=', 'javascript:run()', 'https://other.example'],
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fragment, { minLength: 5, maxLength: 40 }), async (fragments) => {
      const html = await sanitiseNewsHtml(fragments.join(''), ARTICLE_URL);
      expect(html.replace(/<\/?p>|<a href="https:[^"<>]*">|<\/a>/g, '')).not.toContain('<');
    }),
    { numRuns: 1000 },
  );
});
