import type { Api } from '@/services/api/api';
import {
  signedInSchema,
  type CodeSignIn,
  type CredentialsChange,
  type PasswordSignIn,
  type Reset,
  type SignedIn,
  type SignUp
} from '@ironcue/domain/accounts/credentials';
import {
  userSchema,
  type Profile,
  type User
} from '@ironcue/domain/accounts/user';

export function signUp(api: Api, body: SignUp): Promise<SignedIn> {
  return api.request({
    method: 'POST',
    path: '/auth/signup',
    body,
    reply: signedInSchema
  });
}

export function signIn(
  api: Api,
  body: PasswordSignIn | CodeSignIn
): Promise<SignedIn> {
  return api.request({
    method: 'POST',
    path: '/auth/login',
    body,
    reply: signedInSchema
  });
}

export function requestSignInCode(api: Api, email: string): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/code', body: { email } });
}

export function requestResetCode(api: Api, email: string): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/reset', body: { email } });
}

export function resetPassword(api: Api, body: Reset): Promise<SignedIn> {
  return api.request({
    method: 'POST',
    path: '/auth/reset/confirm',
    body,
    reply: signedInSchema
  });
}

export function confirmEmail(api: Api, code: string): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/confirm', body: { code } });
}

export function resendConfirmation(api: Api): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/confirm/resend' });
}

export function changeCredentials(
  api: Api,
  body: CredentialsChange
): Promise<void> {
  return api.request({ method: 'PATCH', path: '/auth/credentials', body });
}

export function endSignIn(api: Api): Promise<void> {
  return api.request({ method: 'POST', path: '/auth/logout' });
}

export function deleteAccount(api: Api, password: string): Promise<void> {
  return api.request({
    method: 'DELETE',
    path: '/users/me',
    body: { password }
  });
}

export function fetchProfile(api: Api): Promise<User> {
  return api.request({ method: 'GET', path: '/users/me', reply: userSchema });
}

export function updateProfile(api: Api, body: Partial<Profile>): Promise<User> {
  return api.request({
    method: 'PATCH',
    path: '/users/me',
    body,
    reply: userSchema
  });
}
