import {
  confirmSchema,
  credentialsChangeSchema,
  emailOnlySchema,
  resetSchema,
  signedInSchema
} from '@ironcue/domain/accounts/credentials';
import { userSchema } from '@ironcue/domain/accounts/user';
import type { Context } from '@server/context';
import { requestCode } from '@server/features/auth/codes.service';
import {
  confirmEmail,
  resendConfirmation
} from '@server/features/auth/confirmation.service';
import {
  changeCredentials,
  resetPassword
} from '@server/features/auth/credentials.service';
import { publicRoute, route, type Route } from '@server/lib/route';

export function credentialRoutes(context: Context): Route[] {
  return [
    publicRoute(
      {
        method: 'post',
        path: '/auth/reset',
        summary: 'Mail a reset code, if the address has an account',
        body: emailOnlySchema,
        status: 202
      },
      ({ body, address }) =>
        requestCode(context, { ...body, purpose: 'reset' }, address)
    ),
    publicRoute(
      {
        method: 'post',
        path: '/auth/reset/confirm',
        summary: 'Choose a new password and end every other sign-in',
        body: resetSchema,
        reply: signedInSchema
      },
      ({ body, address }) => resetPassword(context, body, address)
    ),
    route(
      {
        method: 'post',
        path: '/auth/confirm',
        summary: 'Confirm the e-mail address with its mailed code',
        body: confirmSchema,
        reply: userSchema
      },
      ({ caller, body, address }) =>
        confirmEmail(context, caller, body.code, address)
    ),
    route(
      {
        method: 'post',
        path: '/auth/confirm/resend',
        summary: 'Mail a new confirmation code, if one is needed',
        status: 202
      },
      ({ caller, address }) => resendConfirmation(context, caller, address)
    ),
    route(
      {
        method: 'patch',
        path: '/auth/credentials',
        summary: 'Change the e-mail address or the password',
        body: credentialsChangeSchema,
        reply: userSchema
      },
      ({ caller, body, address }) =>
        changeCredentials(context, caller, body, address)
    )
  ];
}
