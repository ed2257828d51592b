import '@/navigation/covered-screens';

import { CrashGuard } from '@/components/ui/crash-guard';
import { SheetHost } from '@/components/ui/sheet-host';
import { dismissSheets } from '@/components/ui/sheet.store';
import { FirstRunScreen } from '@/features/auth/screens/first-run-screen';
import { SignInScreen } from '@/features/auth/screens/sign-in-screen';
import { SignUpScreen } from '@/features/auth/screens/sign-up-screen';
import { WorkoutScreen } from '@/features/workout/screens/workout-screen';
import { prefetchParts } from '@/later/use-parts';
import type { Routes } from '@/lib/routes';
import { HomeTabs } from '@/navigation/home-tabs';
import { laterScreen } from '@/navigation/later-screen';
import { linksFrom } from '@/navigation/links';
import { UserContext } from '@/providers/account-context';
import { useTheme } from '@/theme/theme';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

const Stack = createNativeStackNavigator<Routes>();

/** The screens of each stage, by the one that it opens on. */
const STAGES = {
  SignIn: (
    <>
      <Stack.Screen name="SignIn" component={SignInScreen} />
      <Stack.Screen name="SignUp" component={SignUpScreen} />
      <Stack.Screen
        name="CodeSignIn"
        component={laterScreen('CodeSignInScreen')}
      />
      <Stack.Screen
        name="ResetPassword"
        component={laterScreen('ResetPasswordScreen')}
      />
    </>
  ),
  FirstRun: <Stack.Screen name="FirstRun" component={FirstRunScreen} />,
  Home: (
    <>
      <Stack.Screen name="Home" component={HomeTabs} />
      <Stack.Screen name="Workout" component={WorkoutScreen} />
      <Stack.Screen name="Summary" component={laterScreen('SummaryScreen')} />
      <Stack.Screen
        name="SessionDetail"
        component={laterScreen('SessionDetailScreen')}
      />
      <Stack.Screen
        name="SessionEditor"
        component={laterScreen('SessionEditorScreen')}
      />
      <Stack.Screen
        name="PastWorkout"
        component={laterScreen('PastWorkoutScreen')}
      />
      <Stack.Screen
        name="ExerciseDetail"
        component={laterScreen('ExerciseScreen')}
      />
      <Stack.Screen
        name="TemplateEditor"
        component={laterScreen('TemplateEditorScreen')}
      />
      <Stack.Screen
        name="Programmes"
        component={laterScreen('ProgrammesScreen')}
      />
      <Stack.Screen
        name="ProgrammeEditor"
        component={laterScreen('ProgrammeEditorScreen')}
      />
      <Stack.Screen name="AiBuild" component={laterScreen('AiBuildScreen')} />
      <Stack.Screen name="Assign" component={laterScreen('AssignScreen')} />
      <Stack.Screen name="Schedule" component={laterScreen('ScheduleScreen')} />
      <Stack.Screen name="Client" component={laterScreen('ClientScreen')} />
      <Stack.Screen
        name="ClientSession"
        component={laterScreen('ClientSessionScreen')}
      />
      <Stack.Screen
        name="LiveMonitor"
        component={laterScreen('LiveMonitorScreen')}
      />
      <Stack.Screen name="Inbox" component={laterScreen('InboxScreen')} />
      <Stack.Screen name="Friends" component={laterScreen('FriendsScreen')} />
      <Stack.Screen name="Settings" component={laterScreen('SettingsScreen')} />
      <Stack.Screen
        name="Notifications"
        component={laterScreen('NotificationsScreen')}
      />
      <Stack.Screen
        name="DeleteAccount"
        component={laterScreen('DeleteAccountScreen')}
      />
      <Stack.Screen name="Devices" component={laterScreen('DevicesScreen')} />
      <Stack.Screen name="Import" component={laterScreen('ImportScreen')} />
    </>
  )
};

export function RootNavigator(): ReactNode {
  const user = use(UserContext);
  const { scheme, palette } = useTheme();
  const still = useReducedMotion();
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
      onReady={prefetchParts}
    >
      <SheetHost>
        <Stack.Navigator
          screenOptions={({ route }) => ({
            headerShown: false,
            ...(route.name === 'Workout' && { animation: 'slide_from_bottom' }),
            ...(still && { animation: 'none' })
          })}
          screenListeners={{ focus: dismissSheets }}
          screenLayout={({ children }) => <CrashGuard>{children}</CrashGuard>}
        >
          {STAGES[stage]}
          <Stack.Screen
            name="Privacy"
            component={laterScreen('PrivacyScreen')}
          />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
