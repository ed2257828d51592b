import { typeset } from '@/lib/typeset.utils';
import { expect, test } from 'vitest';

/** The pieces that a line may break between. */
function pieces(text: string) {
  return typeset(text)
    .split(' ')
    .map(piece => piece.replace(/\s+/g, ' ').trim());
}

test('a line breaks neither inside a measure nor before a dot', () => {
  expect(pieces('Warm-up 1 · 102.5 kg × 5 · 1 h 20 min')).toEqual([
    'Warm-up',
    '1 ·',
    '102.5 kg × 5 ·',
    '1 h',
    '20 min'
  ]);
  expect(pieces('Bench press 100 kg or 225 lb')).toContain('225 lb');
});

test('the previous set’s hint keeps its plain spaces', () => {
  expect(typeset('last: 102.25 kg × 100')).toBe('last: 102.25 kg × 100');
});
