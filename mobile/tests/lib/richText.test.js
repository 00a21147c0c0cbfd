import {
  extractTextLines,
  hasUnsupportedTags,
  sanitizeHtml,
  truncateHtml,
} from '../../src/lib/richText';

describe('sanitizeHtml', () => {
  it.each([
    ['inline formats', '<p><b>a</b> <i>b</i> <u><b>c</b></u></p>'],
    ['lists', '<ul><li>a</li><li></li></ul><ol><li>b</li><li><b>c</b></li></ol>'],
    ['blank lines', '<p>a</p><br><br><p>b</p>'],
    ['typed markup', '<p>&lt;img src="https://example.com/a.png"&gt; &amp;amp;</p>'],
    ['quotes', `<p>"Ohm's law"</p>`],
  ])('preserves %s', (_name, html) => {
    expect(sanitizeHtml(`<html>${html}</html>`)).toBe(html);
  });

  it.each([
    ['an image', '<p>a<img src="https://example.com/a.png"/></p>', '<p>a</p>'],
    ['a frame', '<iframe src="https://example.com"></iframe><p>a</p>', '<p>a</p>'],
    ['a link target', '<p><a href="https://example.com">a</a></p>', '<p>a</p>'],
    ['attributes', '<p style="background:url(https://example.com)" title=">">a</p>', '<p>a</p>'],
    ['a heading level', '<h1>a</h1><p>b</p>', '<p>a</p><p>b</p>'],
    ['a paragraph inside a list item', '<ul><li><p>a</p></li></ul>', '<ul><li>a</li></ul>'],
  ])('removes %s', (_name, html, expectedHtml) => {
    expect(sanitizeHtml(html)).toBe(expectedHtml);
  });

  it("normalizes the Android editor's newlines and numeric entities", () => {
    const html = '<html>\n<p>Yor&#249;b&#225;</p>\n<br>\n<ul>\n<li>&#8358;5</li>\n</ul>\n</html>';

    expect(sanitizeHtml(html)).toBe('<p>Yorùbá</p><br><ul><li>₦5</li></ul>');
  });
});

describe('hasUnsupportedTags', () => {
  it.each([
    ['<html><ol><li><b>a</b></li></ol><br></html>', false],
    ['<html><p>&lt;img&gt;</p></html>', false],
    ['<html><p><img src="a.png"/></p></html>', true],
  ])('given %s returns %s', (html, expected) => {
    expect(hasUnsupportedTags(html)).toBe(expected);
  });
});

describe('truncateHtml', () => {
  it.each([
    ['keeps text that fits exactly', '<p>abcde</p>', '<p>abcde</p>'],
    ['closes the tag that it truncates', '<p>ab<b>cdefg</b>h</p>', '<p>ab<b>cde</b>…</p>'],
    ['limits the line count', '<p>a</p><p>b</p><p>c</p>', '<p>a</p><p>b…</p>'],
    ['skips blank lines', '<br><p>a</p><br>', '<p>a</p>'],
    ['keeps a surrogate pair whole', '<p>abcd𝑥y</p>', '<p>abcd𝑥…</p>'],
    ['removes an image', '<p>a<img src="https://example.com/a.png"></p>', '<p>a</p>'],
  ])('%s', (_name, html, expectedHtml) => {
    expect(truncateHtml(html, { maxLineCount: 2, maxCharacterCount: 5 })).toBe(expectedHtml);
  });
});

describe('extractTextLines', () => {
  it('returns the decoded text of each line that is not blank', () => {
    const html = '<p>un<b>like</b> &lt;b&gt;</p><br><ul><li> </li><li>a &amp; b</li></ul>';

    expect(extractTextLines(html)).toEqual(['unlike <b>', 'a & b']);
  });
});
