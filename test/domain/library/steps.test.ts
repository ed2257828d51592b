import { stepsOf } from '@ironcue/domain/library/steps';
import { expect, it } from 'vitest';

it('drops blank lines and typed numbering, but not a leading figure', () => {
  expect(
    stepsOf('1. Brace\r\n\r\n 2) Lift \n- Lower\n2.5 kg is enough')
  ).toEqual(['Brace', 'Lift', 'Lower', '2.5 kg is enough']);
});

it('finds no steps in empty instructions', () => {
  expect(stepsOf('')).toEqual([]);
});
