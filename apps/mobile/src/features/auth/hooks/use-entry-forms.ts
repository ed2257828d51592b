import {
  requestResetCode,
  requestSignInCode,
  resetPassword,
  signIn,
  signUp
} from '@/features/auth/auth.repository';
import { useSignInControl } from '@/features/auth/sign-in-context';
import { typedEmail } from '@/features/auth/typed-email.store';
import { useCheckedForm, type CheckedForm } from '@/lib/use-checked-form';
import { useServices } from '@/providers/services-context';
import type { Api } from '@/services/api/api';
import {
  codeSignInSchema,
  emailOnlySchema,
  passwordSignInSchema,
  resetSchema,
  signUpSchema,
  type CodeSignIn,
  type PasswordSignIn,
  type Reset,
  type SignedIn,
  type SignUp
} from '@ironcue/domain/accounts/credentials';

function useEnterBy<Body>(
  request: (api: Api, body: Body) => Promise<SignedIn>
): (body: Body) => Promise<void> {
  const { api } = useServices();
  const { enter } = useSignInControl();

  return async body => {
    await enter(await request(api, body));
    typedEmail.setState('', true);
  };
}

export function useSignInForm(): CheckedForm<PasswordSignIn> {
  const { endedFor = '' } = useSignInControl();

  return useCheckedForm(
    passwordSignInSchema,
    { email: endedFor, password: '' },
    useEnterBy(signIn)
  );
}

export function useSignUpForm(): CheckedForm<SignUp> {
  return useCheckedForm(
    signUpSchema,
    { email: typedEmail.getState(), password: '' },
    useEnterBy(signUp)
  );
}

export function useCodeSignInForm(email: string): CheckedForm<CodeSignIn> {
  return useCheckedForm(
    codeSignInSchema,
    { email, code: '' },
    useEnterBy(signIn)
  );
}

export function useResetForm(email: string): CheckedForm<Reset> {
  return useCheckedForm(
    resetSchema,
    { email, code: '', password: '' },
    useEnterBy(resetPassword)
  );
}

const CODE_REQUESTS = { signIn: requestSignInCode, reset: requestResetCode };

export type CodePurpose = keyof typeof CODE_REQUESTS;

export function useCodeRequestForm(
  purpose: CodePurpose,
  onSent: (email: string) => void
): CheckedForm<{ email: string }> {
  const { api } = useServices();

  return useCheckedForm(
    emailOnlySchema,
    { email: typedEmail.getState() },
    async ({ email }) => {
      await CODE_REQUESTS[purpose](api, email);
      onSent(email);
    }
  );
}
