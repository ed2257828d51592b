import { localDateOf } from '@ironcue/domain/dates';
import { repeated } from '@ironcue/domain/logging/prefill';
import { newSet } from '@ironcue/domain/logging/set-edits';
import {
  slotSchema,
  targetsSchema,
  type Slot,
  type Targets
} from '@ironcue/domain/records/plan';
import { sessionSchema, type Session } from '@ironcue/domain/records/session';
import type { TemplateData } from '@ironcue/domain/records/template';
import { blocksOf, type Workout } from '@ironcue/domain/training/workout';

export function startedSession(
  id: string,
  now: Date,
  liveEnabled: boolean,
  shared = false
): Session {
  return {
    id,
    ...sessionSchema.parse({
      state: 'active',
      startedAt: now.toISOString(),
      localDate: localDateOf(now),
      liveEnabled,
      shared
    })
  };
}

/** A template's exercises in order, each with its own copy of the targets. */
export function plannedSlots({
  items
}: TemplateData): (Slot & { plan: Targets })[] {
  return [...items]
    .sort((a, b) => a.order - b.order)
    .map(item => ({
      ...slotSchema.parse(item),
      plan: targetsSchema.parse(item)
    }));
}

/** Fills a new session with what was done in a finished one, unticked. */
export function repeatOf(
  done: Workout,
  session: Session,
  newId: () => string
): Workout {
  const { name, templateId } = done.session;
  const copies = blocksOf(done).map(
    ({ sets, plannedExerciseId: _swapped, ...block }) => ({
      block: { ...block, id: newId() },
      sets
    })
  );

  return {
    session: {
      ...session,
      name,
      templateId,
      blocks: copies.map(({ block }) => block)
    },
    sets: copies.flatMap(({ block, sets }) =>
      sets.map((set, order) =>
        newSet(repeated(set), block, {
          id: newId(),
          sessionId: session.id,
          order,
          completed: false
        })
      )
    )
  };
}
