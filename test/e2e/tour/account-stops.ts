import { chooseFile } from '@test/e2e/support/importing';
import { choose, press, type Stop } from '@test/e2e/tour/stop';
import { strongLog, THREE_DAYS } from '@test/support/training-logs';

export const ACCOUNT_STOPS: Stop[] = [
  {
    route: 'SignIn',
    who: 'visitor',
    path: 'sign-in',
    heading: 'Ironcue',
    views: { errors: [press('Sign in')] }
  },
  { route: 'SignUp', who: 'visitor', path: 'sign-up', heading: 'New account' },
  {
    route: 'CodeSignIn',
    who: 'visitor',
    path: 'sign-in/code',
    heading: 'Sign in with a code'
  },
  {
    route: 'ResetPassword',
    who: 'visitor',
    path: 'reset',
    heading: 'Reset your password'
  },
  { route: 'Privacy', who: 'visitor', path: 'privacy', heading: 'Privacy' },
  {
    route: 'FirstRun',
    who: 'newcomer',
    path: 'welcome',
    heading: 'Welcome'
  },
  {
    route: 'Settings',
    who: 'lifter',
    path: 'settings',
    heading: 'Settings',
    views: {
      password: [press('Change password')],
      'rest timer': [press(/^Rest timer/)]
    }
  },
  {
    route: 'Notifications',
    who: 'lifter',
    path: 'settings/notifications',
    heading: 'Notifications'
  },
  {
    route: 'DeleteAccount',
    who: 'lifter',
    path: 'settings/delete-account',
    heading: 'Delete account'
  },
  { route: 'Devices', who: 'lifter', path: 'devices', heading: 'Devices' },
  {
    route: 'Import',
    who: 'lifter',
    path: 'import',
    heading: 'Import',
    views: {
      question: [
        page => chooseFile(page, 'strong.csv', strongLog(THREE_DAYS)),
        choose('Kilograms')
      ],
      preview: [press('Preview'), choose('Exercises')]
    }
  }
];
