import { LIMITS } from '@ironcue/domain/limits';
import { statusOf, type Cue } from '@ironcue/domain/live/cues';
import type { Answer, EventOf } from '@ironcue/domain/live/events';
import { Refusal } from '@ironcue/domain/problems';
import {
  giveExercises,
  givenIdOf
} from '@server/features/assignments/given-exercises.service';
import { loadExercises } from '@server/features/exercises/exercises.service';
import {
  findSessionOfCue,
  insertCue,
  saveAnswer
} from '@server/features/live/cues.repository';
import type { Hub, Visit } from '@server/features/live/live.types';
import { readRoom } from '@server/features/live/rooms.repository';
import {
  admitted,
  isOwner,
  requireActive,
  visitBy,
  workoutOf
} from '@server/features/live/visits.utils';
import { writeAsServer } from '@server/features/sync/server-write.service';
import type { ServerWrite } from '@server/features/sync/sync.types';
import { digest } from '@server/lib/digest';
import type { Caller } from '@server/lib/route';

type Sent = EventOf<Cue['type']>;

async function cueFrom(
  write: ServerWrite,
  { userId, sessionId, viewerId }: Visit,
  event: Sent
): Promise<Cue> {
  const stored = { userId, at: write.now.toISOString(), accepted: null };

  if (event.type !== 'addExercise') {
    return { ...event, ...stored };
  }

  const known = await loadExercises(write.tx, { userId: viewerId });
  const exercise = known.get(event.payload.exerciseId);

  if (!exercise) {
    throw new Refusal('not_found', 'payload.exerciseId');
  }

  const { name, tracking, equipment } = exercise;

  await giveExercises(write, [userId], [exercise]);

  return {
    ...event,
    ...stored,
    payload: { ...event.payload, exerciseId: givenIdOf(exercise) },
    blockId: digest(`${viewerId} ${sessionId} ${event.id}`),
    exercise: { name, tracking, equipment }
  };
}

/** Under the client's counter, so neither their consent nor their sets change meanwhile. */
export async function sendCue(
  hub: Hub,
  visit: Visit,
  event: Sent
): Promise<Cue> {
  // A stranger must not get as far as locking someone's counter.
  admitted(await hub.glance(visit));

  if (isOwner(visit)) {
    throw new Refusal('forbidden');
  }

  const sent = await writeAsServer(hub, [visit.userId], async write => {
    const room = admitted(await readRoom(write.tx, visit));
    const earlier = room.cues.find(({ id }) => id === event.id);

    if (earlier) {
      return earlier;
    }

    requireActive(room);

    if (room.cues.length >= LIMITS.sessionCues) {
      throw new Refusal('session_cues');
    }

    const cue = await cueFrom(write, visit, event);

    if (statusOf(cue, workoutOf(room)) === 'expired') {
      throw new Refusal('proposal_expired');
    }

    await insertCue(write.tx, visit.viewerId, cue);

    return cue;
  });

  hub.signal({ userId: visit.userId });

  return sent;
}

/** Resolves to the answer that stands. */
export async function answerCue(
  hub: Hub,
  caller: Caller,
  { eventId, accepted, at, ...answer }: Answer
): Promise<boolean> {
  const { userId } = caller;
  const standing = await writeAsServer(hub, [userId], async ({ tx }) => {
    const sessionId = admitted(
      answer.sessionId ?? (await findSessionOfCue(tx, userId, eventId))
    );
    const room = admitted(
      await readRoom(tx, visitBy(caller, { userId, sessionId }))
    );
    const cue = admitted(room.cues.find(({ id }) => id === eventId));
    const actedOn = at !== undefined;

    if (cue.accepted || (cue.accepted === false && !actedOn)) {
      return cue.accepted;
    }

    if (!actedOn && statusOf(cue, workoutOf(room), room.cues) === 'expired') {
      throw new Refusal('proposal_expired');
    }

    await saveAnswer(tx, cue, accepted);

    return accepted;
  });

  hub.signal({ userId });

  return standing;
}
