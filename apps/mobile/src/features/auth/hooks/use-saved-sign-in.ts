import {
  forgetSignIn,
  loadSignIn,
  saveSignIn
} from '@/features/auth/saved-sign-in.repository';
import type { SignInControl } from '@/features/auth/sign-in-context';
import { useServices } from '@/providers/services-context';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { useEffect, useState } from 'react';

interface State {
  /** Undefined while the device is being read. */
  signedIn?: SignedIn | null;
  endedFor?: string;
}

export function useSavedSignIn(): Pick<State, 'signedIn'> &
  SignInControl & { expire(): void } {
  const services = useServices();
  const [{ signedIn, endedFor }, setState] = useState<State>({});

  useEffect(() => {
    loadSignIn(services).then(
      saved => setState({ signedIn: saved }),
      () => setState({ signedIn: null })
    );
  }, [services]);

  async function end(by: 'user' | 'server'): Promise<void> {
    if (signedIn) {
      await forgetSignIn(services, signedIn.token);
      setState({
        signedIn: null,
        endedFor: by === 'server' ? signedIn.user.email : undefined
      });
    }
  }

  return {
    signedIn,
    endedFor,
    async enter(next) {
      await saveSignIn(services, next);
      setState({ signedIn: next });
    },
    leave: () => end('user'),
    expire: () => void end('server')
  };
}
