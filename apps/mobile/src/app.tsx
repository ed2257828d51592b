import { CrashGuard } from '@/components/ui/crash-guard';
import { ToastHost } from '@/components/ui/toast';
import { AccountGate } from '@/features/auth/components/account-gate';
import { RootNavigator } from '@/navigation/root-navigator';
import { ServicesContext } from '@/providers/services-context';
import type { Services } from '@/services/services';
import { ThemeProvider } from '@/theme/theme-provider';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider
} from 'react-native-safe-area-context';

// Stays up until the account gate knows what to show.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <ThemeProvider>
            <CrashGuard>
              <AccountGate>
                <RootNavigator />
              </AccountGate>
            </CrashGuard>
            <ToastHost />
          </ThemeProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
