import { Segments } from '@/components/ui/segments';
import { Text } from '@/components/ui/text';
import { attempt } from '@/components/ui/toast';
import { Touchable } from '@/components/ui/touchable';
import { signIn } from '@/features/auth/auth.repository';
import { saveSignIn } from '@/features/auth/saved-sign-in.repository';
import { ServicesContext } from '@/providers/services-context';
import { ThemeProvider } from '@/theme/theme-provider';
import { services } from '@dev/mobile/dev-services';
import type { DemoUser } from '@dev/mobile/panel/dev-server';
import { HealthTools } from '@dev/mobile/panel/health-tools';
import { MonitorTools } from '@dev/mobile/panel/monitor-tools';
import { ServerTools } from '@dev/mobile/panel/server-tools';
import { WatchTools } from '@dev/mobile/panel/watch-tools';
import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

const TABS = ['Server', 'Monitor', 'Health', 'Watch'] as const;

const SIZES = {
  closed: { height: 24 + (initialWindowMetrics?.insets.bottom ?? 0) },
  below: { height: '45%' },
  beside: { width: 360 }
} as const;

interface Props extends PropsWithChildren {
  onRelaunch(): void;
}

/** Sits below the app, or beside it in a wide window, so it covers none of its controls. */
export function DevPanel({ onRelaunch, children }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  const [tab, setTab] = useState<(typeof TABS)[number]>('Server');
  const roomy = useWindowDimensions().width >= 2 * SIZES.beside.width;
  const openPlace = roomy ? 'beside' : 'below';
  const place = open ? openPlace : 'closed';

  async function signInAs({ email, password }: DemoUser): Promise<void> {
    await saveSignIn(services, await signIn(services.api, { email, password }));
    setOpen(false);
    onRelaunch();
  }

  return (
    <View
      className="flex-1"
      style={{ flexDirection: place === 'beside' ? 'row' : 'column' }}
    >
      {children}
      <View role="complementary" aria-label="Dev panel" style={SIZES[place]}>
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
              <>
                <Segments
                  label="Stand-ins"
                  className="mx-4 my-2"
                  options={TABS}
                  labelOf={String}
                  value={tab}
                  onChange={setTab}
                />
                <ScrollView contentContainerClassName="gap-3 px-4 pb-4">
                  {tab === 'Server' && (
                    <ServerTools
                      push={services.push}
                      onSignIn={user => attempt(() => signInAs(user))}
                    />
                  )}
                  {tab === 'Monitor' && (
                    <MonitorTools monitor={services.monitor} />
                  )}
                  {tab === 'Health' && <HealthTools health={services.health} />}
                  {tab === 'Watch' && <WatchTools watch={services.watch} />}
                </ScrollView>
              </>
            )}
          </ThemeProvider>
        </ServicesContext>
      </View>
    </View>
  );
}
