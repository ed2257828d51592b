import type { Session } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import type { BlockWithSets, Workout } from '@ironcue/domain/training/workout';
import type { Units } from '@ironcue/domain/units';
import { createContext, use } from 'react';

/** Applies an edit to the latest state. Rejects if it was not kept; the editor shows why. */
export type EditWorkout = (
  edit: (workout: Workout) => Workout
) => Promise<unknown>;

export type EditorMode = 'live' | 'past';

/** What every card and row shares. It keeps its identity as the workout changes. */
export interface Editor {
  mode: EditorMode;
  units: Units;
  /** Resolves with the workout as kept; with no edit, as it is after those under way. */
  change(edit?: (workout: Workout) => Workout): Promise<Workout>;
  onSetDone(set: SetEntry, block: BlockWithSets): void;
  now(): string;
}

export const EditorContext = createContext<Editor | null>(null);

export function useEditor(): Editor {
  return use(EditorContext)!;
}

export async function changeThrough(
  edit: EditWorkout,
  change = (workout: Workout): Workout => workout
): Promise<Workout> {
  let kept!: Workout;

  await edit(workout => (kept = change(workout)));

  return kept;
}

/** A past workout, whose "last time" is the session before it. */
export interface Cutoff {
  sessionId: string;
  startedAt: string;
}

export function cutoffOf(
  { id, startedAt }: Session,
  mode: EditorMode
): Cutoff | undefined {
  return mode === 'past' ? { sessionId: id, startedAt } : undefined;
}
