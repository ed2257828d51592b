import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { createContext, use } from 'react';

export interface SignInControl {
  /** The address whose sign-in the server has just ended. */
  endedFor: string | undefined;
  enter(signedIn: SignedIn): Promise<void>;
  /** What is on the device stays there, for the same account's next sign-in. */
  leave(): Promise<void>;
  /** If `first` succeeds, signs out and wipes the account's copy on this device. */
  erase(first: () => Promise<void>): Promise<void>;
}

export const SignInContext = createContext<SignInControl | null>(null);

export function useSignInControl(): SignInControl {
  return use(SignInContext)!;
}
