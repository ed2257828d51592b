import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

export type TabRoutes = {
  Today: undefined;
  Library: undefined;
  History: undefined;
  Progress: undefined;
  Social: undefined;
  Clients: undefined;
};

export type Routes = {
  SignIn: undefined;
  SignUp: undefined;
  CodeSignIn: undefined;
  ResetPassword: undefined;
  FirstRun: undefined;
  Home: NavigatorScreenParams<TabRoutes> | undefined;
  Workout: undefined;
  Summary: { sessionId: string };
  SessionDetail: { sessionId: string; comments?: true };
  SessionEditor: { sessionId: string };
  PastWorkout: { date: string; assignmentId?: string };
  ExerciseDetail: { exerciseId: string };
  TemplateEditor: { templateId?: string } | undefined;
  Programmes: undefined;
  ProgrammeEditor: { programmeId?: string } | undefined;
  AiBuild: undefined;
  Assign:
    | { clientId?: string; templateId?: string; programmeId?: string }
    | undefined;
  Schedule: undefined;
  Client: { clientId: string };
  ClientSession: { clientId: string; sessionId: string; comments?: true };
  LiveMonitor: { clientId: string; sessionId: string };
  Inbox: undefined;
  Friends: undefined;
  Settings: undefined;
  Notifications: undefined;
  DeleteAccount: undefined;
  Privacy: undefined;
  Devices: undefined;
  Import: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<
  Routes,
  Name
>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends Routes {}
  }
}
