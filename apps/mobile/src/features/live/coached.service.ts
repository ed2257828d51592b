import {
  closeCues,
  dropOthersCues,
  expectCues,
  keepCues,
  onWaitingChange,
  readTray
} from '@/features/live/cues.repository';
import type { Sharing } from '@/features/live/live.store';
import { createReporter, type Device } from '@/features/live/reports.service';
import {
  visitRoom,
  type RoomState,
  type RoomVisit
} from '@/features/live/room.service';
import { onRestingChange } from '@/features/rest/rest.repository';
import { activeWorkoutQuery } from '@/features/workout/workout.repository';
import { startStandingRequest } from '@/services/realtime/standing-request';
import type { SyncEngine } from '@/sync/sync.types';
import type { Cue } from '@ironcue/domain/live/cues';
import { Mutex } from 'async-mutex';

interface Options extends Device {
  userId: string;
  trainerId: string | null;
  sync: SyncEngine;
  onSharing(sharing: Sharing): void;
}

function sharingOf(state: RoomState | undefined): Sharing {
  if (state?.phase === 'offline' || state?.phase === 'failed') {
    return 'offline';
  }

  return state?.phase === 'live' && state.room?.presence.watched
    ? 'watched'
    : 'unwatched';
}

/** The client's side of live coaching, on any screen. It only follows the store, so logging never waits for it. */
export function followTrainer({
  userId,
  trainerId,
  onSharing,
  ...device
}: Options): () => void {
  const { store, sync, connection, clock } = device;
  const visits = new Map<string, RoomVisit>();
  const kept = new WeakSet<Cue[]>();
  const turns = new Mutex();
  const reports = startStandingRequest(connection, {
    send: createReporter(device)
  });
  let stopped = false;

  function inTurn(work: () => Promise<void>): void {
    turns.runExclusive(work).catch((error: unknown) => {
      if (!stopped) {
        console.error('Live coaching fell behind.', error);
      }
    });
  }

  function check(): void {
    inTurn(bringInStep);
  }

  /** A workout that has ended is visited once more, for what was sent while there was no signal. */
  async function attend(sessionId: string, active: boolean): Promise<void> {
    const visit =
      visits.get(sessionId) ??
      visitRoom(connection, clock, { userId, sessionId }, check);
    const { phase, room } = visit.state();

    visits.set(sessionId, visit);

    if (room && !kept.has(room.cues)) {
      await keepCues(store, room.cues);
      kept.add(room.cues);
    }

    if (!active && (phase === 'ended' || phase === 'shut')) {
      await closeCues(store, sessionId);
      visits.delete(sessionId);
      visit.leave();
    }
  }

  async function bringInStep(): Promise<void> {
    const activeId = (await activeWorkoutQuery.read(store))?.session.id;

    if (activeId && !visits.has(activeId)) {
      await expectCues(store, activeId);
    }

    for (const sessionId of (await readTray(store)).sessionIds) {
      if (!stopped) {
        await attend(sessionId, sessionId === activeId);
      }
    }

    onSharing(sharingOf(visits.get(activeId ?? '')?.state()));
  }

  const listeners = [
    onWaitingChange(store, check),
    onWaitingChange(store, reports.sendNow),
    onRestingChange(store, reports.sendNow),
    // A new workout has no room until its session has been pushed.
    sync.subscribe(() => visits.forEach(visit => visit.knock()))
  ];

  inTurn(() => dropOthersCues(store, trainerId));
  check();

  return () => {
    stopped = true;
    reports.stop();
    listeners.forEach(remove => remove());
    visits.forEach(visit => visit.leave());
    visits.clear();
    onSharing('unwatched');
  };
}
