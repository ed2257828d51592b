import {
  codeSignInSchema,
  emailOnlySchema,
  passwordSignInSchema,
  signedInSchema,
  signUpSchema
} from '@ironcue/domain/accounts/credentials';
import type { Context } from '@server/context';
import { requestCode } from '@server/features/auth/codes.service';
import { signIn, signOut, signUp } from '@server/features/auth/sign-in.service';
import { publicRoute, route, type Route } from '@server/lib/route';
import { z } from 'zod';

export function signInRoutes(context: Context): Route[] {
  return [
    publicRoute(
      {
        method: 'post',
        path: '/auth/signup',
        summary: 'Create an account and mail a confirmation code',
        body: signUpSchema,
        reply: signedInSchema
      },
      ({ body, address }) => signUp(context, body, address)
    ),
    publicRoute(
      {
        method: 'post',
        path: '/auth/login',
        summary: 'Sign in with a password or a mailed code',
        body: z.union([passwordSignInSchema, codeSignInSchema]),
        reply: signedInSchema
      },
      ({ body, address }) => signIn(context, body, address)
    ),
    publicRoute(
      {
        method: 'post',
        path: '/auth/code',
        summary: 'Mail a sign-in code, if the address has an account',
        body: emailOnlySchema,
        status: 202
      },
      ({ body, address }) =>
        requestCode(context, { ...body, purpose: 'signIn' }, address)
    ),
    route(
      { method: 'post', path: '/auth/logout', summary: 'End this token' },
      ({ caller }) => signOut(context, caller)
    )
  ];
}
