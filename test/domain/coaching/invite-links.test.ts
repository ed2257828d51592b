import {
  codeInLink,
  inviteCodeSchema,
  inviteLink
} from '@ironcue/domain/coaching/invite';
import { expect, it } from 'vitest';

it.each([
  [inviteLink('https://gym.example/', 'ABC234'), 'ABC234'],
  ['ironcue://app/join/abc234', 'ABC234'],
  ['https://gym.example/app/join/ABC234/?from=mail', 'ABC234'],
  ['https://gym.example/app/join/ABC2345', undefined],
  ['https://gym.example/app/join/../users', undefined],
  ['ironcue://app/privacy', undefined]
])('reads %s as %s', (link, code) => {
  expect(codeInLink(link)).toBe(code);
});

it('takes a whole pasted invite for its code', () => {
  expect(
    inviteCodeSchema.parse(
      'Train with me: https://gym.example/app/join/ABC234 Or enter the code'
    )
  ).toBe('ABC234');
});
