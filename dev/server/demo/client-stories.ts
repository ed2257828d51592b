import { DEMO_USERS, type DemoUser } from '@dev/server/demo/users';
import type { Profile } from '@ironcue/domain/accounts/user';

export interface ClientStory {
  profile: Partial<Profile> & Pick<Profile, 'displayName' | 'username'>;
  login?: DemoUser;
  /** When they linked and began the programme. Without it they have just joined. */
  startedDaysAgo?: number;
  /** How many of the latest workouts were not done. */
  skipped?: number;
  silentDays?: number;
  /** On their last workout, in turns, the trainer first. */
  comments?: string[];
}

export const CLIENT_STORIES: ClientStory[] = [
  {
    profile: {
      displayName: 'Maya Chen',
      username: 'maya.chen',
      allowLive: true,
      shareHistory: true,
      shareBodyStats: true
    },
    login: DEMO_USERS.client,
    startedDaysAgo: 17,
    comments: [
      'Squats are moving well. Keep the brace on the last rep.',
      'Will do. The last set felt like an 8.'
    ]
  },
  {
    profile: { displayName: 'Tom Okafor', username: 'tom.okafor' },
    startedDaysAgo: 23,
    skipped: 2
  },
  {
    profile: {
      displayName: 'Priya Nair',
      username: 'priya.nair',
      shareBodyStats: true
    },
    startedDaysAgo: 51,
    comments: ['Last week of the block. Shall we plan the next one?']
  },
  {
    profile: {
      displayName: 'Jonas Weber',
      username: 'jonas.weber',
      allowLive: true
    },
    startedDaysAgo: 32
  },
  {
    profile: { displayName: 'Sofia Rossi', username: 'sofia.rossi' },
    startedDaysAgo: 20,
    skipped: 5,
    silentDays: 9
  },
  {
    profile: { displayName: 'Liam Byrne', username: 'liam.byrne', units: 'lb' }
  }
];
