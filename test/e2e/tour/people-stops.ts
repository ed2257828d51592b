import { PROGRAMME_ID } from '@dev/server/demo/strength-block';
import { IDS, NAMES } from '@test/e2e/tour/names';
import { choose, press, type Stop } from '@test/e2e/tour/stop';

export const PEOPLE_STOPS: Stop[] = [
  { route: 'Social', who: 'lifter', path: 'social', heading: 'Social' },
  { route: 'Friends', who: 'lifter', path: 'friends', heading: 'Friends' },
  { route: 'Inbox', who: 'lifter', path: 'inbox', heading: 'Inbox' },
  {
    route: 'Schedule',
    who: 'lifter',
    path: 'schedule',
    heading: 'Schedule',
    views: { workout: [press(/^Upper B, /)], past: [choose('Past')] }
  },
  {
    route: 'Clients',
    who: 'trainer',
    path: 'clients',
    heading: 'Clients',
    views: { invite: [press(/^Invite/)] }
  },
  {
    route: 'Client',
    who: 'trainer',
    path: ({ lifter }) => `clients/${lifter.user.id}`,
    heading: NAMES.lifter,
    views: {
      sharing: [press('More actions'), press('What they share')],
      sessions: [choose('Sessions')],
      strength: [choose('Progress')],
      bests: [choose('Bests')],
      body: [choose('Body')]
    }
  },
  {
    route: 'ClientSession',
    who: 'trainer',
    path: ({ lifter }) => `clients/${lifter.user.id}/sessions/${IDS.session}`,
    heading: NAMES.workout
  },
  {
    route: 'Assign',
    who: 'trainer',
    path: ({ lifter }) =>
      `assign?clientId=${lifter.user.id}&programmeId=${PROGRAMME_ID}`,
    heading: 'Assign',
    views: { clients: [press(/^Clients: /)] }
  },
  {
    route: 'LiveMonitor',
    who: 'trainer',
    path: ({ liveClient }) =>
      `clients/${liveClient.user.id}/live/${liveClient.sessionId}`,
    heading: NAMES.liveClient
  }
];
