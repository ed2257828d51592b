import { clipped, wrapped } from '@/features/sharing/picture/fit-text.utils';
import { expect, it } from 'vitest';

const within = (length: number) => (text: string) => text.length <= length;

it.each(['👨‍👩‍👧', '🇧🇷', '💪🏽', '🏋️', 'e\u0301', 'कि'])(
  'never cuts %s in two',
  one => {
    expect(clipped(one.repeat(3), within(2 * one.length))).toBe(`${one}…`);
  }
);

it.each([
  [' Leg\nday ', ['Leg day']],
  ['Heavy lower body', ['Heavy lower', 'body']],
  ['Heavy lower body and then some', ['Heavy lower', 'body and th…']],
  ['脚の日'.repeat(5), ['脚の日'.repeat(4), '脚の日']]
])('wraps %j', (text, lines) =>
  expect(wrapped(text, within(12))).toEqual(lines)
);
