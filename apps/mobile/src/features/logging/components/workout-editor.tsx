import { useExerciseIndex } from '@/features/library/hooks/use-exercise-index';
import { BlockCard } from '@/features/logging/components/block-card';
import {
  cutoffOf,
  EditorContext,
  type Editor,
  type EditorMode,
  type EditWorkout
} from '@/features/logging/editor-context';
import { useStableEditor } from '@/features/logging/hooks/use-stable-editor';
import { nextSet } from '@ironcue/domain/logging/next-set';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';
import type { ReactNode } from 'react';

export type { EditWorkout };

interface Props {
  workout: Workout;
  /**
   * `past` is a draft of a finished workout, given with the state 'active' so
   * that unticked rows show. Its new sets start ticked, and it has no
   * progression hints or best marks.
   */
  mode: EditorMode;
  edit: EditWorkout;
  /** After a tick is stored. */
  onSetDone?: Editor['onSetDone'];
}

/** The exercise cards with their set rows and menus, for inside a scrolling Screen. */
export function WorkoutEditor({
  workout,
  mode,
  edit,
  onSetDone
}: Props): ReactNode {
  const editor = useStableEditor(mode, edit, onSetDone);
  const { exerciseOf } = useExerciseIndex();
  const blocks = blocksOf(workout);
  const before = cutoffOf(workout.session, mode);
  const nextSetId = mode === 'live' ? nextSet(workout)?.id : undefined;

  return (
    <EditorContext value={editor}>
      {blocks.map((block, index) => (
        <BlockCard
          key={block.id}
          block={block}
          exercise={exerciseOf(block.exerciseId)}
          above={blocks.slice(0, index)}
          before={before}
          nextSetId={nextSetId}
        />
      ))}
    </EditorContext>
  );
}
