import { countGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

// The longest emoji takes 15 UTF-16 units; more than that a character is a pile of combining marks.
const MOST_UNITS_PER_CHARACTER = 16;
// With the `u` flag a surrogate matches only when it stands alone. PostgreSQL can store neither that nor NUL.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

const tidy = (text) => text.replace(/\r\n?/g, '\n').trim();

/** Length as a person counts it: an emoji or a line break is one character. */
export const countCharacters = (text) => countGraphemes(tidy(text));

const fits = (text, max) =>
  text.length <= max || (text.length <= max * MOST_UNITS_PER_CHARACTER && countGraphemes(text) <= max);

/** Text that a member types. */
export function text({ min = 0, max }) {
  return z
    .string('Enter some text.')
    .overwrite(tidy)
    .refine((value) => !UNSTORABLE.test(value), 'This contains a character that cannot be saved.')
    .refine((value) => fits(value, max), { error: `Use at most ${max} characters.`, abort: true })
    .refine(
      (value) => (min > 1 ? countGraphemes(value) : value.length) >= min,
      min > 1 ? `Use at least ${min} characters.` : 'This cannot be empty.',
    )
    .meta({ description: `${min} to ${max} characters` });
}

/** Typed text without line breaks, such as a name or a title. */
export const line = (bounds) => text(bounds).refine((value) => !value.includes('\n'), 'Keep this to one line.');
