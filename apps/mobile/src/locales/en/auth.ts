export const auth = {
  logo: 'Ironcue logo',
  tagline: 'Plan it, lift it, and never lose a set.',
  email: 'E-mail',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least {{min}} characters.',
  showTyping: 'Show what I type',
  hideTyping: 'Hide what I type',
  signIn: 'Sign in',
  useCode: 'Send me a code',
  forgot: 'Forgot password',
  setPassword: 'Save and sign in',
  ended:
    'You were signed out. What you logged is still on this device and will sync when you sign in again.',
  otherTab: 'Ironcue is open in another tab.',
  useHere: 'Use it here',
  storeFailed:
    'Your log on this device couldn’t be opened. Nothing was deleted. Check that the app is up to date and the device has free space. In a browser, the address must start with https.',
  roles: { lifter: 'Lifter', client: 'Client', trainer: 'Trainer' },
  invited: {
    title: 'A trainer has invited you',
    next: 'Sign in or create an account to see who, and choose what to share.'
  },
  signUp: {
    title: 'New account',
    intro:
      'Your workouts are saved on this device first, then backed up to your account.',
    action: 'Create account'
  },
  code: {
    label: 'Code',
    send: 'Send code',
    have: 'I have a code',
    again: 'Send a new code',
    sent: 'If this address has an account, look for our six-digit code in its inbox. A code works for 15 minutes.',
    signIn: {
      title: 'Sign in with a code',
      intro: 'We’ll e-mail you a code to use in place of your password.'
    },
    reset: {
      title: 'Reset your password',
      intro:
        'We’ll e-mail you a code. A new password signs your other devices out.'
    }
  },
  confirm: {
    title: 'Confirm your e-mail address',
    why: {
      trainer: 'Otherwise a password reset unlinks your clients and friends.',
      others: 'Otherwise a password reset unlinks any trainer and friends.'
    },
    intro: 'Enter the six-digit code that we sent to {{email}}.',
    action: 'Confirm',
    wrongAddress: 'Wrong address?',
    resent: 'A new code is on its way.',
    done: 'Your address is confirmed.'
  },
  changeEmail: { title: 'Change your e-mail address', field: 'New e-mail' },
  firstRun: {
    title: 'Welcome',
    intro: 'A few details, then you can lift.',
    role: 'I’m a',
    displayName: 'Display name',
    username: 'Username',
    usernameHint: 'Letters, digits, dots, dashes and underscores.',
    bodyWeight: 'Body weight (optional)',
    action: 'Get started'
  },
  lostLog: {
    title: 'Your earlier log is on this device',
    message:
      'The server lost your earlier account, but what you logged is still here.',
    action: 'Add it to this account',
    confirmFirst: 'Confirm your e-mail to add it',
    done: 'Your earlier log is back.'
  },
  remove: {
    action: 'Remove from this device',
    title: 'Remove your log from this device?',
    message:
      'This signs you out and deletes the copy here, with its drafts and device settings. Your account keeps your whole log.',
    confirm: 'Remove',
    unsent_one:
      '{{count}} change is only on this device, so nothing was removed. Try again once it has synced.',
    unsent_other:
      '{{count, number}} changes are only on this device, so nothing was removed. Try again once they have synced.'
  },
  signOut: {
    action: 'Sign out',
    title: 'Sign out before syncing?',
    unsent_one:
      '{{count}} change is only on this device. It will sync when you sign in here again.',
    unsent_other:
      '{{count, number}} changes are only on this device. They will sync when you sign in here again.'
  }
} as const;
