import { latestAdjustment, withCue, type Cue } from '@ironcue/domain/live/cues';
import { withReading, type HeartRate } from '@ironcue/domain/live/heart-rate';
import type {
  DeviceEvents,
  Outline,
  Presence,
  SetRecord,
  Snapshot
} from '@ironcue/domain/live/protocol';
import type { SetData } from '@ironcue/domain/records/set-entry';
import { resolveWrite } from '@ironcue/domain/sync/conflicts';
import type { Version } from '@ironcue/domain/sync/resources';
import type { Workout } from '@ironcue/domain/training/workout';

/** A live session as one device knows it. Times in ms are by that device's clock. */
export interface Room extends Outline {
  clientName: string;
  sets: ReadonlyMap<string, Version<SetData>>;
  cues: Cue[];
  heartRate: HeartRate | null;
  presence: Presence & { heardMs: number };
}

function versionOf(record: SetRecord): Version<SetData> {
  return {
    updatedAt: record.updatedAt,
    data: 'deleted' in record ? null : record
  };
}

/** The server keeps no readings, so those from before a reconnection carry over. */
export function roomFrom(snapshot: Snapshot, now: Date, before?: Room): Room {
  const { clientName, session, exercises, sets, events, ...presence } =
    snapshot;

  return {
    clientName,
    session,
    exercises,
    sets: new Map(sets.map(set => [set.id, versionOf(set)])),
    cues: events.map(({ status: _, ...cue }) => cue),
    heartRate: before?.heartRate ?? null,
    presence: { ...presence, heardMs: now.getTime() }
  };
}

export function withEvent(
  room: Room,
  event: Parameters<DeviceEvents['live']>[0],
  now: Date
): Room {
  if (event.type === 'set') {
    const { id } = event.payload;
    const winner = resolveWrite(
      'sets',
      room.sets.get(id),
      versionOf(event.payload)
    );

    return { ...room, sets: new Map(room.sets).set(id, winner) };
  }

  if (event.type === 'hr') {
    const { heardMs, serverTime } = room.presence;
    const atMs = heardMs + Date.parse(event.at) - Date.parse(serverTime);

    return {
      ...room,
      heartRate: withReading(room.heartRate, {
        id: event.id,
        bpm: event.payload.bpm,
        atMs: Math.min(atMs, now.getTime())
      })
    };
  }

  return { ...room, cues: withCue(room.cues, event) };
}

export function withOutline(room: Room, { session, exercises }: Outline): Room {
  const { updatedAt, data } = resolveWrite(
    'sessions',
    { updatedAt: room.session.updatedAt, data: room.session },
    { updatedAt: session.updatedAt, data: session }
  );

  return { ...room, exercises, session: { ...session, ...data, updatedAt } };
}

export function withPresence(room: Room, presence: Presence, now: Date): Room {
  return presence.serverTime < room.presence.serverTime
    ? room
    : { ...room, presence: { ...presence, heardMs: now.getTime() } };
}

export function restSecondsLeft(
  { heardMs, restMsLeft }: Room['presence'],
  now: Date
): number {
  return Math.max(0, Math.ceil((heardMs + restMsLeft - now.getTime()) / 1000));
}

export function workoutIn({
  session,
  sets
}: Pick<Room, 'session' | 'sets'>): Workout {
  return {
    session,
    sets: [...sets].flatMap(([id, { data }]) => (data ? { ...data, id } : []))
  };
}

/** Accepted, but an edit on any of the client's devices left the set otherwise. */
export function wasOverridden({ cues, sets }: Room, cue: Cue): boolean {
  if (cue.type !== 'adjust') {
    return false;
  }

  const { setId, weight, reps } = cue.payload;
  const accepted = cues.filter(each => each.accepted);
  const set = sets.get(setId)?.data;

  if (!set || latestAdjustment(accepted, setId)?.id !== cue.id) {
    return false;
  }

  return (
    (weight ?? set.weight) !== set.weight || (reps ?? set.reps) !== set.reps
  );
}
