import { expect, test } from 'vitest';
import { line, paragraph, required } from './text.ts';

const problemWith = (schema, text) => schema.safeParse(text).error?.issues[0].message;

test('counts a family emoji as one character', () => {
  expect(line(3).parse('👨‍👩‍👧‍👦'.repeat(3))).toBe('👨‍👩‍👧‍👦'.repeat(3));
});

test('refuses one character past the limit', () => {
  expect(problemWith(line(3), 'Rexy')).toBe('Use 3 characters or fewer.');
});

test('refuses a letter under a tower of accents', () => {
  expect(problemWith(line(3), `a${'\u0301'.repeat(100)}`)).toBe('Use 3 characters or fewer.');
});

test('trims the space a keyboard adds after a word', () => {
  expect(line(3).parse('Rex ')).toBe('Rex');
});

test('reads Windows line endings as plain ones', () => {
  expect(paragraph(20).parse('Sit.\r\nStay.')).toBe('Sit.\nStay.');
});

test('refuses a line break in a single line', () => {
  expect(problemWith(line(20), 'Sit\nStay')).toBe('Keep this to one line.');
});

test.each(['a\u0000b', 'a\u001bb', 'a\ud800b', 'a\u202eb'])('refuses the control in %j', (text) => {
  expect(problemWith(paragraph(20), text)).toBe('Remove the hidden control characters.');
});

test.each(['', '   ', '\u200b', '\u3164'])('treats %j as blank', (text) => {
  expect(problemWith(required(line(20), 'Enter a name.'), text)).toBe('Enter a name.');
});
