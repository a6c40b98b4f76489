import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

/** The longest emoji takes 15 UTF-16 units, so only stacked accents can go past this. */
const MAX_UNITS_PER_CHARACTER = 16;

const CONTROL_CHARACTERS = /[^\P{Cc}\n\t]|[\p{Cs}\u202A-\u202E]/u;
const LINE_BREAKS = /[\n\t\u2028\u2029]/;
const VISIBLE_CHARACTER = /[^\s\p{Default_Ignorable_Code_Point}]/u;

/** Counts as people do: an emoji or an accented letter is one character. */
export function countCharacters(text: string): number {
  return countGraphemes(text);
}

/** Cuts longer text down to that many characters, the last of them an ellipsis. */
export function shorten(text: string, max: number): string {
  const characters = [...splitGraphemes(text)];
  return characters.length <= max ? text : `${characters.slice(0, max - 1).join('')}…`;
}

function fitsIn(text: string, max: number): boolean {
  return text.length <= max * MAX_UNITS_PER_CHARACTER && countCharacters(text) <= max;
}

/** Text that may be empty and may run over several lines. */
export function paragraph(max: number): z.ZodString {
  return z
    .string('Enter some text.')
    .overwrite((text) => text.replace(/\r\n?/g, '\n').trim())
    .refine((text) => fitsIn(text, max), { error: `Use ${max} characters or fewer.`, abort: true })
    .refine((text) => !CONTROL_CHARACTERS.test(text), 'Remove the hidden control characters.')
    .normalize();
}

/** One line of text, which may be empty. */
export function line(max: number): z.ZodString {
  return paragraph(max).refine((text) => !LINE_BREAKS.test(text), 'Keep this to one line.');
}

export function required(text: z.ZodString, message: string): z.ZodString {
  return text.refine((value) => VISIBLE_CHARACTER.test(value), message);
}

/** A field that may be left blank, and is then null. */
export function orBlank(text: z.ZodType<string, string>): z.ZodType<string | null, string | null> {
  return z
    .string('Enter some text.')
    .nullable()
    .overwrite((given) => given?.trim() || null)
    .pipe(text.nullable());
}
