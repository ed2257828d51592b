import { eraseDeletedAccounts } from '@/features/auth/account-turns';
import {
  cancelErasure,
  loadUnlessDeleted,
  markForErasure
} from '@/features/auth/erasure.repository';
import {
  forgetSignIn,
  saveSignIn
} from '@/features/auth/saved-sign-in.repository';
import type { SignInControl } from '@/features/auth/sign-in-context';
import { useServices } from '@/providers/services-context';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { useEffect, useRef, useState } from 'react';

interface State {
  /** Undefined while the device is being read. */
  signedIn?: SignedIn | null;
  endedFor?: string;
}

export function useSavedSignIn(): Pick<State, 'signedIn'> &
  SignInControl & { expire(): void } {
  const services = useServices();
  const [{ signedIn, endedFor }, setState] = useState<State>({});
  // A deletion ends the sign-in before its reply arrives, and that is no expiry.
  const deletion = useRef<Promise<void>>(undefined);

  useEffect(() => {
    loadUnlessDeleted(services).then(
      saved => setState({ signedIn: saved }),
      () => setState({ signedIn: null })
    );
  }, [services]);

  useEffect(() => {
    if (signedIn === null) {
      eraseDeletedAccounts(services).catch(console.error);
    }
  }, [services, signedIn]);

  async function end(by: 'user' | 'server'): Promise<void> {
    if (signedIn) {
      await forgetSignIn(services, signedIn.token);
      setState({
        signedIn: null,
        endedFor: by === 'server' ? signedIn.user.email : undefined
      });
    }
  }

  async function erase(deleteOnServer: () => Promise<void>): Promise<void> {
    await deleteOnServer();
    await markForErasure(services, signedIn!.user.id);
    await end('user');
  }

  return {
    signedIn,
    endedFor,
    async enter(next) {
      await cancelErasure(services, next.user.id);
      await saveSignIn(services, next);
      deletion.current = undefined;
      setState({ signedIn: next });
    },
    leave: () => end('user'),
    erase(deleteOnServer) {
      deletion.current = erase(deleteOnServer);

      return deletion.current;
    },
    expire() {
      void (deletion.current?.catch(() => end('server')) ?? end('server'));
    }
  };
}
