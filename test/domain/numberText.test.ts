import { expect, test } from 'vitest';
import { numberTextSchema } from '../../domain/numberText';

test.each([
  ['1,5', 1.5],
  [' 1.5 ', 1.5],
  ['12', 12],
  ['0', 0],
  ['−3', -3],
  [',5', 0.5],
  ['0,125', 0.125],
  ['23.976', 23.976],
  ['1234,567', 1234.567],
  ['1,234.5', 1234.5],
  ['1.234,5', 1234.5],
  ['1,234,567', 1_234_567],
  ['1\u202f234,5', 1234.5],
  ['1’234', 1234],
  ['１２．５', 12.5],
  ['1e-7', 1e-7],
  ['  ', null],
])('%j is read as %s', (text, expected) => {
  expect(numberTextSchema.parse(text)).toBe(expected);
});

test.each([
  ['1,500', '"1,500" could mean 1500 or 1.5. Type one of those.'],
  ['1.000', '"1.000" could mean 1000 or 1. Type one of those.'],
  ['1,2,3', 'Enter a number, such as 12 or 1.5.'],
  ['1 5', 'Enter a number, such as 12 or 1.5.'],
  ['4a', 'Enter a number, such as 12 or 1.5.'],
  ['0x10', 'Enter a number, such as 12 or 1.5.'],
  ['12345678901234567', 'A number can have up to 15 digits.'],
])('%j is refused with the reason', (text, message) => {
  expect(numberTextSchema.safeParse(text).error.issues[0].message).toBe(
    message,
  );
});
