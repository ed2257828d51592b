import type { Routes } from '@/lib/routes';
import type { LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

/** Under /app, clear of the API's paths. `first` lies beneath any linked screen, so Back works after a reload. */
export function linksFrom(first: keyof Routes): LinkingOptions<Routes> {
  return {
    prefixes: [createURL('/')],
    config: {
      path: 'app',
      initialRouteName: first,
      screens: {
        SignIn: 'sign-in',
        SignUp: 'sign-up',
        CodeSignIn: 'sign-in/code',
        ResetPassword: 'reset',
        FirstRun: 'welcome',
        Home: {
          screens: {
            Today: 'today',
            Library: 'library',
            History: 'history',
            Progress: 'progress',
            Social: 'social',
            Clients: 'clients'
          }
        },
        Workout: 'workout',
        Summary: 'summary/:sessionId',
        SessionDetail: 'sessions/:sessionId',
        SessionEditor: 'sessions/:sessionId/edit',
        PastWorkout: 'past-workout/:date',
        ExerciseDetail: 'exercises/:exerciseId',
        TemplateEditor: 'template/:templateId?',
        Programmes: 'programmes',
        ProgrammeEditor: 'programme/:programmeId?',
        AiBuild: 'ai-build',
        Assign: 'assign',
        Schedule: 'schedule',
        Client: 'clients/:clientId',
        ClientSession: 'clients/:clientId/sessions/:sessionId',
        LiveMonitor: 'clients/:clientId/live/:sessionId',
        Inbox: 'inbox',
        Friends: 'friends',
        Settings: 'settings',
        Notifications: 'settings/notifications',
        DeleteAccount: 'settings/delete-account',
        Privacy: 'privacy',
        Devices: 'devices',
        Import: 'import'
      }
    }
  };
}
