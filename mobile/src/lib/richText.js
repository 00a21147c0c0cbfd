import { decode, encode } from 'html-entities';
import { Parser } from 'htmlparser2';

const INLINE_TAGS = ['b', 'i', 'u'];
const LIST_TAGS = ['ul', 'ol'];
const LINE_TAGS = ['p', 'li', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'];
const SUPPORTED_TAGS = ['html', 'p', 'br', 'li', ...LIST_TAGS, ...INLINE_TAGS];

function appendText({ spans }, text, tags) {
  const lastSpan = spans.at(-1);
  if (lastSpan?.tags.join() === tags.join()) {
    lastSpan.text += text;
  } else {
    spans.push({ text, tags });
  }
}

/** Returns a `{listTag, spans}` for each paragraph and list item. A span is `{text, tags}`. */
function parseLines(html) {
  const lines = [];
  const openTags = [];
  let isLineOpen = false;

  function openLine() {
    if (!isLineOpen) {
      lines.push({ listTag: openTags.find((tag) => LIST_TAGS.includes(tag)), spans: [] });
      isLineOpen = true;
    }
  }

  new Parser({
    onopentag(tag) {
      openTags.push(tag);
      if (tag === 'br' || LINE_TAGS.includes(tag)) {
        openLine();
      }
    },
    onclosetag(tag) {
      openTags.pop();
      if (tag === 'br' || LINE_TAGS.includes(tag)) {
        isLineOpen = false;
      }
    },
    ontext(text) {
      if (isLineOpen || text.trim() !== '') {
        const inlineTags = INLINE_TAGS.filter((tag) => openTags.includes(tag));
        openLine();
        appendText(lines.at(-1), text, inlineTags);
      }
    },
  }).end(html);
  return lines;
}

function wrapInTag(html, tag) {
  return `<${tag}>${html}</${tag}>`;
}

function serializeSpan({ text, tags }) {
  // Quotes stay unescaped, because the iOS editor decodes no other named entity.
  const escapedText = text.replace(/[&<>]/g, (character) => encode(character));
  return tags.reduce(wrapInTag, escapedText);
}

function serializeLine({ listTag, spans }) {
  const html = spans.map(serializeSpan).join('');
  if (listTag) {
    return wrapInTag(wrapInTag(html, 'li'), listTag);
  }
  return html === '' ? '<br>' : wrapInTag(html, 'p');
}

function serializeLines(lines) {
  const adjacentListsPattern = /<\/(ul|ol)><\1>/g;
  return lines.map(serializeLine).join('').replace(adjacentListsPattern, '');
}

/** Keeps the text, paragraphs, lists, bold, italic and underline of `html`, and no attribute. */
export function sanitizeHtml(html) {
  return serializeLines(parseLines(html));
}

/** True when the editor's `html` has an element that `sanitizeHtml` removes. */
export function hasUnsupportedTags(html) {
  return [...html.matchAll(/<(\w+)/g)].some(([, tag]) => !SUPPORTED_TAGS.includes(tag));
}

/** Returns the sanitized start of `html`, ending in an ellipsis if it was truncated. */
export function truncateHtml(html, { maxLineCount, maxCharacterCount }) {
  const lines = parseLines(html).filter(({ spans }) => spans.length > 0);
  const keptLines = [];
  let remainingCount = maxCharacterCount;
  for (const { listTag, spans } of lines) {
    if (remainingCount <= 0 || keptLines.length === maxLineCount) {
      break;
    }
    const keptSpans = [];
    for (const { text, tags } of spans) {
      const characters = Array.from(text);
      if (remainingCount > 0) {
        keptSpans.push({ text: characters.slice(0, remainingCount).join(''), tags });
      }
      remainingCount -= characters.length;
    }
    keptLines.push({ listTag, spans: keptSpans });
  }
  if (remainingCount < 0 || keptLines.length < lines.length) {
    appendText(keptLines.at(-1), '…', []);
  }
  return serializeLines(keptLines);
}

/** Returns the text of each line of sanitized `html` that is not blank. */
export function extractTextLines(html) {
  return decode(html.replace(/<\/(p|li)>/g, '\n').replace(/<[^>]*>/g, ''))
    .split('\n')
    .map((line) => line.trim())
    .filter(Boolean);
}
