import type { Purpose } from '@server/features/auth/codes.repository';
import type { Mail } from '@server/services/mailer';

export const CODE_MINUTES = 15;

export interface CodeMail {
  purpose: Purpose;
  subject: string;
  instruction: string;
}

export const CODE_MAILS = {
  confirm: {
    purpose: 'confirm',
    subject: 'Confirm your e-mail address for Ironcue',
    instruction: 'Enter this code in Ironcue to confirm your e-mail address:'
  },
  signIn: {
    purpose: 'signIn',
    subject: 'Your Ironcue sign-in code',
    instruction: 'Enter this code in Ironcue to sign in:'
  },
  reset: {
    purpose: 'reset',
    subject: 'Reset your Ironcue password',
    instruction: 'Enter this code in Ironcue to choose a new password:'
  },
  resetToSignIn: {
    purpose: 'reset',
    subject: 'Reset your Ironcue password to sign in',
    instruction:
      'This address is not confirmed yet, so signing in by code starts with a new password. In Ironcue, choose "Forgot password", then "I have a code", and enter:'
  }
} satisfies Record<string, CodeMail>;

export function writeCodeMail(
  to: string,
  { subject, instruction }: CodeMail,
  code: string
): Mail {
  const footer = `It works once, for ${CODE_MINUTES} minutes. If you didn't ask for it, ignore this e-mail and give the code to no one.`;

  return { to, subject, text: [instruction, code, footer].join('\n\n') };
}
