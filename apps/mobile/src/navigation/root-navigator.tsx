import '@/navigation/covered-screens';

import { CrashGuard } from '@/components/ui/crash-guard';
import { SheetHost } from '@/components/ui/sheet-host';
import { dismissSheets } from '@/components/ui/sheet.store';
import { AiBuildScreen } from '@/features/ai-build/screens/ai-build-screen';
import { AssignScreen } from '@/features/assignments/screens/assign-screen';
import { ScheduleScreen } from '@/features/assignments/screens/schedule-screen';
import { CodeSignInScreen } from '@/features/auth/screens/code-sign-in-screen';
import { FirstRunScreen } from '@/features/auth/screens/first-run-screen';
import { ResetPasswordScreen } from '@/features/auth/screens/reset-password-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import { ClientScreen } from '@/features/clients/screens/client-screen';
import { ClientSessionScreen } from '@/features/clients/screens/client-session-screen';
import { DevicesScreen } from '@/features/devices/screens/devices-screen';
import { PastWorkoutScreen } from '@/features/history/screens/past-workout-screen';
import { SessionDetailScreen } from '@/features/history/screens/session-detail-screen';
import { SessionEditorScreen } from '@/features/history/screens/session-editor-screen';
import { ImportScreen } from '@/features/import/screens/import-screen';
import { InboxScreen } from '@/features/inbox/screens/inbox-screen';
import { ExerciseScreen } from '@/features/library/screens/exercise-screen';
import { LiveMonitorScreen } from '@/features/live/screens/live-monitor-screen';
import { ProgrammeEditorScreen } from '@/features/programmes/screens/programme-editor-screen';
import { ProgrammesScreen } from '@/features/programmes/screens/programmes-screen';
import { DeleteAccountScreen } from '@/features/settings/screens/delete-account-screen';
import { NotificationsScreen } from '@/features/settings/screens/notifications-screen';
import { PrivacyScreen } from '@/features/settings/screens/privacy-screen';
import { SettingsScreen } from '@/features/settings/screens/settings-screen';
import { FriendsScreen } from '@/features/social/screens/friends-screen';
import { SummaryScreen } from '@/features/summary/screens/summary-screen';
import { TemplateEditorScreen } from '@/features/templates/screens/template-editor-screen';
import { WorkoutScreen } from '@/features/workout/screens/workout-screen';
import type { Routes } from '@/lib/routes';
import { HomeTabs } from '@/navigation/home-tabs';
import { linksFrom } from '@/navigation/links';
import { UserContext } from '@/providers/account-context';
import { useTheme } from '@/theme/theme';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';

const Stack = createNativeStackNavigator<Routes>();

/** The screens of each stage, by the one that it opens on. */
const STAGES = {
  SignIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen name="CodeSignIn" component={CodeSignInScreen} />
      <Stack.Screen name="ResetPassword" component={ResetPasswordScreen} />
    </>
  ),
  FirstRun: <Stack.Screen name="FirstRun" component={FirstRunScreen} />,
  Home: (
    <>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen
        name="Workout"
        component={WorkoutScreen}
        options={{ animation: 'slide_from_bottom' }}
      />
      <Stack.Screen name="Summary" component={SummaryScreen} />
      <Stack.Screen name="SessionDetail" component={SessionDetailScreen} />
      <Stack.Screen name="SessionEditor" component={SessionEditorScreen} />
      <Stack.Screen name="PastWorkout" component={PastWorkoutScreen} />
      <Stack.Screen name="ExerciseDetail" component={ExerciseScreen} />
      <Stack.Screen name="TemplateEditor" component={TemplateEditorScreen} />
      <Stack.Screen name="Programmes" component={ProgrammesScreen} />
      <Stack.Screen name="ProgrammeEditor" component={ProgrammeEditorScreen} />
      <Stack.Screen name="AiBuild" component={AiBuildScreen} />
      <Stack.Screen name="Assign" component={AssignScreen} />
      <Stack.Screen name="Schedule" component={ScheduleScreen} />
      <Stack.Screen name="Client" component={ClientScreen} />
      <Stack.Screen name="ClientSession" component={ClientSessionScreen} />
      <Stack.Screen name="LiveMonitor" component={LiveMonitorScreen} />
      <Stack.Screen name="Inbox" component={InboxScreen} />
      <Stack.Screen name="Friends" component={FriendsScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="Notifications" component={NotificationsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
      <Stack.Screen name="Devices" component={DevicesScreen} />
      <Stack.Screen name="Import" component={ImportScreen} />
    </>
  )
};

export function RootNavigator(): ReactNode {
  const user = use(UserContext);
  const { scheme, palette } = useTheme();
  const signedInStage = user?.username ? 'Home' : 'FirstRun';
  const stage = user ? signedInStage : 'SignIn';
  const theme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      background: palette.page,
      card: palette.surface
    }
  };

  return (
    <NavigationContainer
      theme={theme}
      linking={linksFrom(stage)}
      documentTitle={{ enabled: false }}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={{ headerShown: false }}
          screenListeners={{ focus: dismissSheets }}
          screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        >
          {STAGES[stage]}
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
