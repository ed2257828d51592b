import type { LocalStore } from '@/db/store.types';
import { keepFigures } from '@/features/heart-rate/figures.repository';
import type { MonitorLink } from '@/features/heart-rate/monitor-link.service';
import { recorderOf } from '@/features/heart-rate/recorder.repository';
import {
  followActiveId,
  followPairedId
} from '@/features/heart-rate/heart-rate.repository';

/** Holds the paired monitor's link during each workout, and keeps its readings. */
export function startRecording(
  store: LocalStore,
  link: MonitorLink
): () => void {
  const recorder = recorderOf(store);
  const figures = keepFigures(store);
  let stopSession: (() => void) | undefined;

  function record(sessionId: string): () => void {
    let adopted = false;
    const unsubscribe = link.subscribe(({ reading, phase }, before) => {
      if (reading && reading !== before.reading) {
        if (!adopted) {
          adopted = true;
          figures.adopt(sessionId);
        }

        void recorder.add(sessionId, reading);
      } else if (before.phase === 'connected' && phase !== 'connected') {
        void recorder.close();
      }
    });
    const release = link.hold();

    return () => {
      unsubscribe();
      release();
    };
  }

  function turnTo(sessionId: string | null): void {
    stopSession?.();
    // At the start, this is the chunk that a kill left open.
    void recorder.close();
    stopSession = sessionId ? record(sessionId) : undefined;
  }

  const stops = [
    followPairedId(store, link.point),
    followActiveId(store, turnTo),
    figures.stop
  ];

  return () => {
    stops.forEach(stop => stop());
    turnTo(null);
    link.point(null);
  };
}
