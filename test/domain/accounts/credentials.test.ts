import {
  codeSchema,
  credentialsChangeSchema,
  emailSchema,
  passwordSchema
} from '@ironcue/domain/accounts/credentials';
import { expect, test } from 'vitest';

function problemsOf(schema, value) {
  return schema.safeParse(value).error?.issues.map(({ message }) => message);
}

test('an address ignores case and outer spaces', () => {
  expect(emailSchema.parse(' Sam+Gym@Example.COM ')).toBe(
    'sam+gym@example.com'
  );
});

test.each([
  '',
  'sam',
  'a@example.com, b@example.com',
  'a@example.com\r\nBcc: b@example.com',
  `${'a'.repeat(250)}@example.com`,
  null
])('refuses what is not one address (%#)', email => {
  expect(problemsOf(emailSchema, email)).toEqual(['bad_email']);
});

test('a password has 8 to 200 characters and keeps its spaces', () => {
  expect(passwordSchema.parse(' 234567 ')).toBe(' 234567 ');
  expect(problemsOf(passwordSchema, 'x'.repeat(200))).toBeUndefined();
  expect(problemsOf(passwordSchema, 'x'.repeat(7))).toEqual([
    'password_length'
  ]);
  expect(problemsOf(passwordSchema, 'x'.repeat(201))).toEqual([
    'password_length'
  ]);
});

test('a code may be pasted with spaces', () => {
  expect(codeSchema.parse(' 012\u00a0345\n')).toBe('012345');
});

test.each(['12345', '1234567', '12345o', 123456])(
  'refuses the code %j',
  code => {
    expect(problemsOf(codeSchema, code)).toEqual(['bad_code']);
  }
);

test('a change of credentials must change something', () => {
  expect(problemsOf(credentialsChangeSchema, { password: 'secret' })).toEqual([
    'nothing_to_change'
  ]);
});
