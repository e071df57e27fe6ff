import removeMarkdown from 'remove-markdown';
import { splitGraphemes } from 'unicode-segmenter/grapheme';

const MAX_CHARACTER_COUNT = 1200;
const LIST_MARKER_PATTERN = /^[ \t]*[*+-] +/gm;
const HABIT_LABEL_PATTERN = /\bhabit (\d+)\b/gi;

/** Turns the coach's reply into the text that is saved. `habitNames` are in label order. */
export function toInsightText(reply, habitNames) {
  const markdown = reply.replace(LIST_MARKER_PATTERN, '• ');
  const text = removeMarkdown(markdown, { stripListLeaders: false })
    .replace(/[ \t\r]+$/gm, '')
    .replace(/\n{3,}/g, '\n\n')
    // Names go in last, so that characters in them are not taken for Markdown.
    .replace(
      HABIT_LABEL_PATTERN,
      (label, number) => habitNames[number - 1] ?? label,
    )
    .trim();
  return [...splitGraphemes(text)].slice(0, MAX_CHARACTER_COUNT).join('');
}
