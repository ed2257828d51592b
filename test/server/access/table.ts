import { PASSWORD } from '@test/support/api-client';
import { inDays } from '@test/support/coaching';
import { FULL } from '@test/support/full-records';

// Who may do what. `{name}` stands for one of the world's values, `{self}` for
// the caller's id and `{now}` for the time.

const OWNER = ['owner'];
const TRAINER = ['trainer'];
const LINKED = ['owner', 'trainer'];
const FRIENDS = ['owner', 'friend'];
const ANY_TRAINER = ['trainer', 'formerTrainer', 'otherTrainer'];

export const OTHERS = [...ANY_TRAINER, 'friend', 'stranger'];

export const SIGNED_IN = ['owner', ...OTHERS];

export const EVERYONE = ['signedOut', 'deleted', ...SIGNED_IN];

/** Succeeds for `allowed` alone, and only the owner's call may change the owner's rows. */
function row(allowed: string[], request: string, body?: object) {
  return { allowed, request, body, writesToOwner: [] };
}

/** The same, but it changes the owner's rows when one of `writers` sends it. */
function writing(allowed, request, body?, writers = allowed) {
  return { ...row(allowed, request, body), writesToOwner: writers };
}

function ofOwner(allowed: string[], paths: string[]) {
  return paths.map(path =>
    row(allowed, `GET ${path}${path.includes('?') ? '&' : '?'}userId={owner}`)
  );
}

const password = PASSWORD;
const email = '{bystanderEmail}';

const ACCOUNTS = [
  row(EVERYONE, 'GET /health'),
  row(EVERYONE, 'GET /openapi.json'),
  row(EVERYONE, 'POST /auth/signup', { email: 'new@example.com', password }),
  row(EVERYONE, 'POST /auth/login', { email, password }),
  row(EVERYONE, 'POST /auth/code', { email }),
  row(EVERYONE, 'POST /auth/reset', { email }),
  row(EVERYONE, 'POST /auth/reset/confirm', {
    email,
    password,
    code: '{resetCode}'
  }),
  {
    ...row(OWNER, 'POST /auth/confirm', { code: '{confirmCode}' }),
    refusals: ['wrong_code']
  },
  row(SIGNED_IN, 'POST /auth/confirm/resend'),
  row(SIGNED_IN, 'PATCH /auth/credentials', {
    password,
    newEmail: 'new@example.com'
  }),
  row(SIGNED_IN, 'POST /auth/logout'),
  ...ofOwner(SIGNED_IN, ['/users/me', '/users/me/export', '/sync/pull']),
  row(SIGNED_IN, 'GET /lost-accounts/{owner}?createdAt={now}'),
  row(SIGNED_IN, 'PATCH /users/me', {
    id: '{owner}',
    displayName: 'Kim',
    username: 'kim',
    timeZone: 'Asia/Tokyo',
    allowLive: false
  }),
  writing(SIGNED_IN, 'DELETE /users/me', { password }, ['trainer', 'friend'])
];

/** Ids that the owner uses. Another account's write to one makes a record of its own. */
const RECORD_IDS = {
  exercises: 'recent',
  templates: 'plan',
  programmes: 'plan',
  sessions: 'recent',
  sets: 'recent',
  'body-stats': 'weigh-in',
  'heart-rate-chunks': 'recent'
};
const CLAIMS = { sessionId: 'recent', userId: '{owner}', ownerId: '{owner}' };

const RECORDS = Object.entries(RECORD_IDS).flatMap(([resource, id]) => {
  const data = { ...FULL[resource], ...CLAIMS };
  const path = `/${resource}/${id}`;
  const changes = [{ resource, id, updatedAt: '{now}', data }];

  return [
    ...ofOwner(id === 'plan' ? OWNER : LINKED, [`/${resource}`, path]),
    row(SIGNED_IN, `GET /${resource}`),
    row(OWNER, `GET ${path}`),
    row(SIGNED_IN, `PUT ${path}?userId={owner}`, {
      ...data,
      updatedAt: '{now}'
    }),
    row(SIGNED_IN, `DELETE ${path}?userId={owner}&updatedAt={now}`),
    row(SIGNED_IN, 'POST /sync/push', { changes })
  ];
});

const TRAINING = [
  ...ofOwner(LINKED, ['/personal-bests', '/achievements', '/exercises?q=mark']),
  ...ofOwner(OWNER, ['/exercises/unused']),
  ...['earlier', 'live', 'discarded', 'external', 'autoClosed'].flatMap(id => [
    ...ofOwner(['earlier', 'live'].includes(id) ? LINKED : OWNER, [
      `/sessions/${id}`,
      `/sessions/${id}/comments`,
      `/sets/${id}`,
      `/exercises/${id}`
    ]),
    ...ofOwner(LINKED, [
      `/sets?sessionId=${id}`,
      `/heart-rate-chunks?sessionId=${id}`,
      `/personal-bests?exerciseId=${id}`
    ])
  ]),
  ...['discarded', 'external', 'autoClosed'].map(id =>
    row([], `GET /clients/{owner}/workouts/${id}`)
  )
];

const dueDate = inDays(30);
const given = { templateId: 'given' };

const COACHING = [
  row(ANY_TRAINER, 'POST /invite-codes', { code: 'ABC234' }),
  row(ANY_TRAINER, 'GET /invite-codes'),
  row(SIGNED_IN, 'GET /invite-codes/{invite}'),
  {
    ...row(['stranger', 'friend'], 'POST /invite-codes/{invite}/accept', {
      allowLive: true
    }),
    refusals: ['already_linked', 'trainer_as_client']
  },
  row(TRAINER, 'DELETE /invite-codes/{invite}'),
  row(OWNER, 'GET /users/me/trainer'),
  writing(OWNER, 'DELETE /users/me/trainer'),
  writing(TRAINER, 'DELETE /clients/{owner}'),
  row(ANY_TRAINER, 'GET /clients'),
  row(TRAINER, 'GET /clients/{owner}'),
  row(TRAINER, 'GET /clients/{owner}/workouts'),
  row(TRAINER, 'GET /clients/{owner}/workouts/recent'),
  row(TRAINER, 'GET /clients/{owner}/workouts/earlier'),
  row(TRAINER, 'GET /clients/{owner}/standings'),
  row(TRAINER, 'GET /clients/{owner}/performances/squat'),
  writing(TRAINER, 'POST /assignments', {
    clientIds: ['{owner}'],
    ...given,
    dueDate
  }),
  writing(OWNER, 'POST /assignments', {
    clientIds: ['{self}'],
    templateId: 'plan',
    dueDate
  }),
  writing(OWNER, 'POST /assignments', {
    clientIds: ['{owner}'],
    programmeId: 'plan',
    startDate: dueDate
  }),
  ...ofOwner(LINKED, ['/assignments', '/assignments/{assignment}']),
  ...ofOwner(OWNER, [
    '/assignments/{ownAssignment}',
    '/assignments/{formerAssignment}'
  ]),
  ...[
    [TRAINER, '/assignments/{assignment}'],
    [OWNER, '/assignments/{ownAssignment}'],
    [OWNER, '/assignments/{formerAssignment}']
  ].flatMap(([allowed, path]) => [
    writing(allowed, `PATCH ${path}`, { dueDate }),
    writing(allowed, `PATCH ${path}/rest`, { days: 7 }),
    writing(allowed, `DELETE ${path}`),
    writing(allowed, `DELETE ${path}/rest`)
  ]),
  row(SIGNED_IN, 'GET /assignment-updates?templateId=given'),
  writing(SIGNED_IN, 'POST /assignment-updates', given, TRAINER),
  ...ofOwner(LINKED, ['/sessions/recent/comments']),
  writing(LINKED, 'POST /sessions/recent/comments?userId={owner}', {
    text: 'Strong',
    key: 'once'
  }),
  writing(OWNER, 'POST /sessions/external/comments?userId={owner}', {
    text: 'Strong'
  }),
  ...ofOwner(OWNER, ['/notifications', '/notifications/{notification}']),
  row(SIGNED_IN, 'GET /notifications'),
  row(SIGNED_IN, 'POST /notifications/read', { ids: ['{notification}'] }),
  row(SIGNED_IN, 'POST /notifications/read', { upTo: '{now}' }),
  row(SIGNED_IN, 'POST /programmes/ai', {
    goal: 'A bigger squat',
    days: 3,
    weeks: 4,
    equipment: ['barbell']
  })
];

const named = { username: '{username}' };

const SOCIAL = [
  {
    ...writing(['stranger', ...ANY_TRAINER], 'POST /friendships', named),
    refusals: ['own_username', 'already_friends']
  },
  ...ofOwner(SIGNED_IN, ['/friendships', '/blocked-users', '/feed-items']),
  writing(OWNER, 'PATCH /friendships/{friendRequest}', { status: 'accepted' }),
  writing(FRIENDS, 'DELETE /friendships/{friendship}'),
  writing(FRIENDS, 'POST /blocked-users', { friendshipId: '{friendship}' }),
  {
    ...writing(OTHERS, 'POST /blocked-users', named, ['friend']),
    refusals: ['own_username']
  },
  row(SIGNED_IN, 'DELETE /blocked-users/{blocked}'),
  row(FRIENDS, 'PUT /feed-items/{feedItem}/like'),
  writing(FRIENDS, 'DELETE /feed-items/{feedItem}/like', undefined, ['friend'])
];

export const ROOM = { userId: '{owner}', sessionId: 'live' };

function live(type: string, payload: object) {
  return { ...ROOM, id: type, at: '{now}', type, payload };
}

const SOCKET = [
  writing(LINKED, 'SOCKET join', ROOM, TRAINER),
  row(SIGNED_IN, 'SOCKET leave', ROOM),
  row(OWNER, 'SOCKET live', live('hr', { bpm: 140 })),
  writing(TRAINER, 'SOCKET live', live('message', { text: 'Go' })),
  writing(
    TRAINER,
    'SOCKET live',
    live('adjust', { setId: 'live-squat', weight: 90, reps: 3 })
  ),
  writing(TRAINER, 'SOCKET live', live('addExercise', FULL.templates.items[0])),
  row(
    [],
    'SOCKET live',
    live('addExercise', { ...FULL.templates.items[0], exerciseId: 'unused' })
  ),
  writing(OWNER, 'SOCKET answer', { ...ROOM, eventId: 'cue', accepted: true }),
  writing(OWNER, 'SOCKET rest', { ...ROOM, msLeft: 60_000 }),
  row(ANY_TRAINER, 'SOCKET training', {})
];

export const TABLE = [
  ACCOUNTS,
  RECORDS,
  TRAINING,
  COACHING,
  SOCIAL,
  SOCKET
].flat();

export const READS = TABLE.filter(({ request }) =>
  /^(GET (?!\/openapi)|SOCKET (join|training))/.test(request)
);
