import { passwordOnlySchema } from '@ironcue/domain/accounts/credentials';
import { profileSchema, userSchema } from '@ironcue/domain/accounts/user';
import type { Context } from '@server/context';
import { deleteAccount } from '@server/features/users/deletion.service';
import { readUser, updateProfile } from '@server/features/users/users.service';
import { route, type Route } from '@server/lib/route';

export function userRoutes(context: Context): Route[] {
  return [
    route(
      {
        method: 'get',
        path: '/users/me',
        summary: 'The signed-in user',
        reply: userSchema
      },
      ({ caller }) => readUser(context, caller.userId)
    ),
    route(
      {
        method: 'patch',
        path: '/users/me',
        summary: 'Change the profile or its privacy switches',
        body: profileSchema.partial(),
        reply: userSchema
      },
      ({ caller, body }) => updateProfile(context, caller.userId, body)
    ),
    route(
      {
        method: 'delete',
        path: '/users/me',
        summary: 'Delete the account and everything that it owns',
        body: passwordOnlySchema
      },
      ({ caller, body, address }) =>
        deleteAccount(context, caller.userId, body.password, address)
    )
  ];
}
