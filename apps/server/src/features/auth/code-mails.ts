import type { Purpose } from '@server/features/auth/codes.repository';
import { layOutCodeMail } from '@server/lib/mail-layout';
import type { Mail } from '@server/services/mailer';

export const CODE_MINUTES = 15;

export interface CodeMail {
  purpose: Purpose;
  subject: string;
  /** To be read before the code is used. */
  warning?: string;
  instruction: string;
  /** For a reader who did not ask for it. */
  otherwise: string;
}

const PASSWORD_STAYS =
  'If you didn’t ask for it, ignore this e-mail. Your password stays as it is.';

const RESET_CUTS_TIES =
  'This address is not confirmed, so a reset also unlinks your trainer or your clients, cancels the upcoming workouts assigned between you, and ends your friendships. To avoid that, first confirm the address on a device where you are still signed in: open the reminder on Today. Your log stays either way.';

export const CODE_MAILS = {
  confirm: {
    purpose: 'confirm',
    subject: 'Confirm your e-mail address for Ironcue',
    instruction:
      'Until you confirm this address, resetting a forgotten password also unlinks your trainer or your clients and ends your friendships. In Ironcue, open the reminder on Today and enter this code:',
    otherwise:
      'If you don’t use Ironcue, someone may have mistyped their address. You can ignore this e-mail.'
  },
  signIn: {
    purpose: 'signIn',
    subject: 'Your Ironcue sign-in code',
    instruction: 'Enter this code in Ironcue to sign in:',
    otherwise:
      'If you didn’t ask for it, ignore this e-mail. Nothing has changed in your account.'
  },
  reset: {
    purpose: 'reset',
    subject: 'Reset your Ironcue password',
    instruction: 'Enter this code in Ironcue to choose a new password:',
    otherwise: PASSWORD_STAYS
  },
  resetUnconfirmed: {
    purpose: 'reset',
    subject: 'Reset your Ironcue password',
    warning: RESET_CUTS_TIES,
    instruction: 'To choose a new password, enter this code in Ironcue:',
    otherwise: PASSWORD_STAYS
  },
  resetToSignIn: {
    purpose: 'reset',
    subject: 'Reset your Ironcue password to sign in',
    warning: RESET_CUTS_TIES,
    instruction:
      'Until the address is confirmed, signing in by code starts with a new password. In Ironcue, choose "Forgot password", then "I have a code", and enter:',
    otherwise: PASSWORD_STAYS
  }
} satisfies Record<string, CodeMail>;

/** It quotes no user's text, since anyone can have one sent to any address. */
export function writeCodeMail(
  to: string,
  { subject, warning, instruction, otherwise }: CodeMail,
  code: string
): Mail {
  const terms = `The code works once, for ${CODE_MINUTES} minutes. Give it to no one, not even your trainer.`;

  return {
    to,
    ...layOutCodeMail({
      subject,
      warning,
      instruction,
      code,
      notes: [terms, otherwise]
    })
  };
}
