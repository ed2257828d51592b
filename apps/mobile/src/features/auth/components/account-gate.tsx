import { Failed, NothingHere } from '@/components/ui/states';
import { useOpenAccount } from '@/features/auth/hooks/use-open-account';
import { useFreshProfile } from '@/features/auth/hooks/use-profile';
import { useSavedSignIn } from '@/features/auth/hooks/use-saved-sign-in';
import { SignInContext } from '@/features/auth/sign-in-context';
import { useNotificationsOnlyFor } from '@/features/inbox/hooks/use-notifications';
import { useInviteLinks } from '@/features/trainer/hooks/use-invite-links';
import { AccountContext, UserContext } from '@/providers/account-context';
import type { SignedIn } from '@ironcue/domain/accounts/credentials';
import type { User } from '@ironcue/domain/accounts/user';
import { QueryClientProvider } from '@tanstack/react-query';
import { hide as hideSplash } from 'expo-splash-screen';
import AppWindow from 'lucide-react-native/icons/app-window';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

function useSplashUntil(ready: boolean): void {
  useEffect(() => {
    if (ready) {
      hideSplash();
    }
  }, [ready]);
}

function WithProfile({
  saved,
  children
}: PropsWithChildren<{ saved: User }>): ReactNode {
  return <UserContext value={useFreshProfile(saved)}>{children}</UserContext>;
}

function WithAccount({
  signedIn,
  onUnauthorized,
  children
}: PropsWithChildren<{
  signedIn: SignedIn;
  onUnauthorized(): void;
}>): ReactNode {
  const { t } = useTranslation();
  const [opening, retry] = useOpenAccount(signedIn, onUnauthorized);

  useSplashUntil(opening.status !== 'opening');
  // This tab could no longer keep its reminders up to date.
  useNotificationsOnlyFor(opening.status === 'elsewhere' ? null : undefined);

  switch (opening.status) {
    case 'opening':
      return null;
    case 'failed':
      return <Failed message={t('auth.storeFailed')} onRetry={retry} />;
    case 'elsewhere':
      return (
        <NothingHere
          className="grow"
          icon={AppWindow}
          message={t('auth.otherTab')}
          action={{
            label: t('auth.useHere'),
            variant: 'solid',
            onPress: retry
          }}
        />
      );
    case 'open':
      return (
        <QueryClientProvider client={opening.account.queryClient}>
          <AccountContext value={opening.account}>
            <WithProfile saved={signedIn.user}>{children}</WithProfile>
          </AccountContext>
        </QueryClientProvider>
      );
  }
}

/** Gives its children the signed-in user's account, if there is one. */
export function AccountGate({ children }: PropsWithChildren): ReactNode {
  const { signedIn, expire, ...control } = useSavedSignIn();

  useSplashUntil(signedIn === null);
  useNotificationsOnlyFor(signedIn && signedIn.user.id);
  useInviteLinks();

  return (
    <SignInContext value={control}>
      {signedIn === null && children}
      {signedIn && (
        <WithAccount
          key={signedIn.token}
          signedIn={signedIn}
          onUnauthorized={expire}
        >
          {children}
        </WithAccount>
      )}
    </SignInContext>
  );
}
