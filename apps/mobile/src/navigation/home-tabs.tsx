import { Covered } from '@/components/ui/covered';
import { CrashGuard } from '@/components/ui/crash-guard';
import { SharingWatch } from '@/features/clients/components/sharing-watch';
import { useHealthSync } from '@/features/health/hooks/use-health-sync';
import { useHeartRateRecording } from '@/features/heart-rate/hooks/use-heart-rate-recording';
import { useNotifications } from '@/features/inbox/hooks/use-notifications';
import { useLiveCoaching } from '@/features/live/hooks/use-live-coaching';
import { useRestAlarm } from '@/features/rest/hooks/use-rest-alarm';
import { TodayScreen } from '@/features/today/screens/today-screen';
import { WatchCompanion } from '@/features/watch/components/watch-companion';
import { WorkoutBar } from '@/features/workout/components/workout-bar';
import type { TabRoutes } from '@/lib/routes';
import { useWideLayout } from '@/lib/use-wide-layout';
import { laterScreen } from '@/navigation/later-screen';
import { TabBar } from '@/navigation/tab-bar';
import { useUser } from '@/providers/account-context';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import type { PropsWithChildren, ReactNode } from 'react';

const Tabs = createBottomTabNavigator<TabRoutes>();

const LibraryScreen = laterScreen('LibraryScreen');
const HistoryScreen = laterScreen('HistoryScreen');
const ProgressScreen = laterScreen('ProgressScreen');
const SocialScreen = laterScreen('SocialScreen');
const ClientsScreen = laterScreen('ClientsScreen');

/** A browser leaves the other tabs in the page, where Tab would reach them. */
function TabPage({
  name,
  children
}: PropsWithChildren<{ name: string }>): ReactNode {
  const behind = useNavigationState(
    ({ routes, index }) => routes[index]?.name !== name
  );

  return (
    <Covered covered={behind} className="flex-1">
      <CrashGuard>{children}</CrashGuard>
      <WorkoutBar />
    </Covered>
  );
}

export function HomeTabs(): ReactNode {
  const { role } = useUser();
  const rail = useWideLayout();

  useRestAlarm();
  useLiveCoaching();
  useNotifications();
  useHeartRateRecording();
  useHealthSync();

  return (
    <>
      {role === 'trainer' && <SharingWatch />}
      <WatchCompanion />
      <Tabs.Navigator
        backBehavior="history"
        screenOptions={{
          headerShown: false,
          tabBarPosition: rail ? 'left' : 'bottom'
        }}
        tabBar={props => <TabBar {...props} rail={rail} />}
        screenLayout={({ route, children }) => (
          <TabPage name={route.name}>{children}</TabPage>
        )}
      >
        <Tabs.Screen name="Today" component={TodayScreen} />
        <Tabs.Screen name="Library" component={LibraryScreen} />
        <Tabs.Screen name="History" component={HistoryScreen} />
        <Tabs.Screen name="Progress" component={ProgressScreen} />
        <Tabs.Screen name="Social" component={SocialScreen} />
        {role === 'trainer' && (
          <Tabs.Screen name="Clients" component={ClientsScreen} />
        )}
      </Tabs.Navigator>
    </>
  );
}
