import { usePlotPrefetch } from '@/components/chart/use-plot';
import { CrashGuard } from '@/components/ui/crash-guard';
import { HistoryScreen } from '@/features/history/screens/history-screen';
import { LibraryScreen } from '@/features/library/screens/library-screen';
import { ProgressScreen } from '@/features/progress/screens/progress-screen';
import { useRestAlarm } from '@/features/rest/hooks/use-rest-alarm';
import { TodayScreen } from '@/features/today/screens/today-screen';
import { WorkoutBar } from '@/features/workout/components/workout-bar';
import type { TabRoutes } from '@/lib/routes';
import { TabBar } from '@/navigation/tab-bar';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

const Tabs = createBottomTabNavigator<TabRoutes>();

const RAIL_FROM_WIDTH = 900;

export function HomeTabs(): ReactNode {
  const rail = useWindowDimensions().width >= RAIL_FROM_WIDTH;

  usePlotPrefetch();
  useRestAlarm();

  return (
    <Tabs.Navigator
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarPosition: rail ? 'left' : 'bottom'
      }}
      tabBar={props => <TabBar {...props} rail={rail} />}
      screenLayout={({ children }) => (
        <>
          <CrashGuard>{children}</CrashGuard>
          <WorkoutBar />
        </>
      )}
    >
      <Tabs.Screen name="Today" component={TodayScreen} />
      <Tabs.Screen name="Library" component={LibraryScreen} />
      <Tabs.Screen name="History" component={HistoryScreen} />
      <Tabs.Screen name="Progress" component={ProgressScreen} />
    </Tabs.Navigator>
  );
}
