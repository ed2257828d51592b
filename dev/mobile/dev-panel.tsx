import { ErrorText } from '@/components/ui/field';
import { ListRow, Ruled } from '@/components/ui/list-row';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { signIn } from '@/features/auth/auth.repository';
import { saveSignIn } from '@/features/auth/saved-sign-in.repository';
import { ServicesContext } from '@/providers/services-context';
import type { Services } from '@/services/services';
import { ThemeProvider } from '@/theme/theme-provider';
import {
  fetchDemoUsers,
  fetchMail,
  type DemoUser
} from '@dev/mobile/dev-server';
import type { LocalPush } from '@dev/mobile/local-push';
import { QueryClient, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const client = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchInterval: 1500, retry: false }
  }
});

const CLOSED_HEIGHT = 24 + (initialWindowMetrics?.insets.bottom ?? 0);

function Entry({ title, text }: { title: string; text?: string }): ReactNode {
  return (
    <View className="gap-1 py-3">
      <Text weight="semibold">{title}</Text>
      {text ? (
        <Text selectable variant="small" tone="quiet">
          {text.trim()}
        </Text>
      ) : null}
    </View>
  );
}

function Tools({
  push,
  onSignIn
}: {
  push: LocalPush;
  onSignIn(user: DemoUser): void;
}): ReactNode {
  const users = useQuery(
    { queryKey: ['users'], queryFn: fetchDemoUsers },
    client
  );
  const mail = useQuery({ queryKey: ['mail'], queryFn: fetchMail }, client);
  const calls = useQuery({ queryKey: ['push'], queryFn: push.calls }, client);

  return (
    <ScrollView contentContainerClassName="px-4 pb-4">
      <ErrorText>
        {users.isError ? 'The dev server does not answer.' : undefined}
      </ErrorText>
      <Section label="Sign in as">
        <Ruled>
          {users.data?.map(user => (
            <ListRow
              key={user.email}
              title={user.label}
              detail={`${user.email} · ${user.password}`}
              onPress={() => onSignIn(user)}
            />
          ))}
        </Ruled>
      </Section>
      <Section label="Caught mail">
        {mail.data?.length === 0 && <Text tone="quiet">None yet.</Text>}
        <Ruled>
          {mail.data?.map(({ to, subject, text, at }) => (
            <Entry key={at + to} title={`${subject} · ${to}`} text={text} />
          ))}
        </Ruled>
      </Section>
      <Section label="Push calls">
        {calls.data?.length === 0 && <Text tone="quiet">None yet.</Text>}
        <Ruled>
          {calls.data?.map(({ number, call, detail }) => (
            <Entry key={number} title={call} text={detail} />
          ))}
        </Ruled>
      </Section>
    </ScrollView>
  );
}

interface Props {
  services: Services & { push: LocalPush };
  onRelaunch(): void;
}

/** Sits below the app, open or closed, so it covers none of its controls. */
export function DevPanel({ services, onRelaunch }: Props): ReactNode {
  const [open, setOpen] = useState(false);

  async function signInAs({ email, password }: DemoUser): Promise<void> {
    await saveSignIn(services, await signIn(services.api, { email, password }));
    setOpen(false);
    onRelaunch();
  }

  return (
    <View style={{ height: open ? '45%' : CLOSED_HEIGHT }}>
      <ServicesContext value={services}>
        <ThemeProvider>
          <Touchable
            aria-expanded={open}
            className="h-6 items-center justify-center bg-fill"
            onPress={() => setOpen(!open)}
          >
            <Text variant="label">Dev panel</Text>
          </Touchable>
          {open && (
            <Tools
              push={services.push}
              onSignIn={user => attempt(() => signInAs(user))}
            />
          )}
        </ThemeProvider>
      </ServicesContext>
    </View>
  );
}
