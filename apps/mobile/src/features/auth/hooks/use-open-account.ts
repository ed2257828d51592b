import { holdAccount } from '@/features/auth/account-turns';
import type { OpenAccount } from '@/features/auth/open-account';
import { useServices } from '@/providers/services-context';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import { useEffect, useEffectEvent, useState } from 'react';

type Opening =
  | { status: 'opening' }
  | { status: 'elsewhere' }
  | { status: 'failed'; error: unknown }
  | { status: 'open'; account: OpenAccount };

/** The second item tries again, taking the store from another browser tab if need be. */
export function useOpenAccount(
  signedIn: SignedIn,
  onUnauthorized: () => void
): [Opening, () => void] {
  const services = useServices();
  const [opening, setOpening] = useState<Opening>({ status: 'opening' });
  const [retries, setRetries] = useState(0);
  const unauthorized = useEffectEvent(onUnauthorized);

  useEffect(() => {
    let current = true;

    function report(next: Opening): void {
      if (current) {
        setOpening(next);
      }
    }

    function close(): void {
      if (current) {
        current = false;
        opened.then(account => account?.close()).catch(console.error);
      }
    }

    const opened = holdAccount(services, signedIn, {
      takeOver: retries > 0,
      onUnauthorized: () => current && unauthorized(),
      onLost() {
        report({ status: 'elsewhere' });
        close();
      }
    });

    opened.then(
      account =>
        report(account ? { status: 'open', account } : { status: 'elsewhere' }),
      (error: unknown) => report({ status: 'failed', error })
    );

    return close;
  }, [services, signedIn, retries]);

  function retry(): void {
    setOpening({ status: 'opening' });
    setRetries(retries + 1);
  }

  return [opening, retry];
}
