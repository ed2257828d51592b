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
  }
} satisfies Record<string, DemoUser>;
