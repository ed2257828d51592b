export interface DemoUser {
  label: string;
  email: string;
  password: string;
}

export const DEMO_USERS = {
  lifter: {
    label: 'Alex, lifter',
    email: 'demo@ironcue.test',
    password: 'ironcue-demo'
  },
  trainer: {
    label: 'Dana, trainer',
    email: 'trainer@ironcue.test',
    password: 'ironcue-demo'
  },
  client: {
    label: 'Maya, client',
    email: 'client@ironcue.test',
    password: 'ironcue-demo'
  },
  friend: {
    label: 'Noor, Alex’s friend',
    email: 'friend@ironcue.test',
    password: 'ironcue-demo'
  }
} satisfies Record<string, DemoUser>;
