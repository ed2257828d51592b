import {
  hasChanges,
  withDetails,
  type Details,
  type Revision
} from '@ironcue/domain/history/revision';
import type { Workout } from '@ironcue/domain/training/workout';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

export interface OpenDraft {
  revision: Revision;
  /** Shows only once it is on the device, like an edit of the active workout. */
  edit(change: (workout: Workout) => Workout): Promise<void>;
  /** Shows at once, so that typing is not held up. */
  type(details: Partial<Details>): Promise<void>;
  /** Once the edits under way are in. */
  latest(): Promise<Revision>;
  /** Drops the kept draft, after `save` if given. Later edits are ignored. */
  close(save?: (revision: Revision) => Promise<void>): Promise<void>;
}

export function createDraftStore(
  opening: Revision,
  keep: (revision: Revision | null) => Promise<void>
): StoreApi<OpenDraft> {
  const turns = new Mutex();
  let closed = false;

  function inTurn(work: () => Promise<void>): Promise<void> {
    return turns.runExclusive(() => (closed ? undefined : work()));
  }

  function keepIfChanged(revision: Revision): Promise<void> {
    return keep(hasChanges(revision) ? revision : null);
  }

  return createStore<OpenDraft>((set, get) => ({
    revision: opening,
    edit: change =>
      inTurn(async () => {
        const { revision } = get();
        const workout = change(revision.workout);

        if (workout !== revision.workout) {
          await keepIfChanged({ ...revision, workout });
          set({ revision: { ...get().revision, workout } });
        }
      }),
    type(details) {
      set({ revision: withDetails(get().revision, details) });

      return inTurn(() => keepIfChanged(get().revision));
    },
    latest: () => turns.runExclusive(() => get().revision),
    close: save =>
      inTurn(async () => {
        await save?.(get().revision);
        await keep(null);
        closed = true;
      })
  }));
}
