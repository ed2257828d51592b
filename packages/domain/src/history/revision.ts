import { nameSchema, noteSchema } from '@ironcue/domain/fields';
import {
  changedFields,
  isSameList,
  mergeBlocks,
  mergeSets
} from '@ironcue/domain/history/merge';
import { doneOrPlanned } from '@ironcue/domain/history/review';
import {
  futureFault,
  isSameTiming,
  retime,
  timingOf,
  timingSchema,
  type Span,
  type TimingFault
} from '@ironcue/domain/history/timing';
import { Refusal } from '@ironcue/domain/problems';
import type { Session } from '@ironcue/domain/records/session';
import {
  endOf,
  visibleSets,
  type Workout
} from '@ironcue/domain/training/workout';
import { workoutSchema } from '@ironcue/domain/training/workout-schema';
import { z } from 'zod';

const detailsSchema = timingSchema.extend({
  name: z.string(),
  note: z.string()
});

/** Unsaved changes to a finished workout. The details are as typed, valid or not. */
export const revisionSchema = z.object({
  original: workoutSchema,
  /** Not stored yet: a forgotten workout that is being logged. */
  isNew: z.boolean(),
  workout: workoutSchema,
  openedDetails: detailsSchema,
  details: detailsSchema
});

export type Revision = z.output<typeof revisionSchema>;
export type Details = Revision['details'];
export type DetailProblems = Partial<Record<keyof Details, string>>;

/** Active, so that a row stays in sight when it is unticked. */
function editable(workout: Workout): Workout {
  const blocks = doneOrPlanned(workout).map(
    ({ sets: _sets, ...block }) => block
  );

  return {
    session: { ...workout.session, state: 'active', blocks },
    sets: visibleSets(workout)
  };
}

function spanOf(workout: Workout): Span {
  const { localDate, startedAt } = workout.session;

  return {
    localDate,
    start: new Date(startedAt),
    end: new Date(endOf(workout))
  };
}

function spanFields({ localDate, start, end }: Span): Partial<Session> {
  return {
    localDate,
    startedAt: start.toISOString(),
    endedAt: end.toISOString()
  };
}

export function beginRevision(
  original: Workout,
  twelveHour: boolean
): Revision {
  const { name, note } = original.session;
  const details = { ...timingOf(spanOf(original), twelveHour), name, note };

  return {
    original,
    isNew: false,
    workout: editable(original),
    openedDetails: details,
    details
  };
}

/** A new date moves the draft at once, since "last time" is the session before it. */
export function withDetails(
  revision: Revision,
  typed: Partial<Details>
): Revision {
  const { original, workout, openedDetails } = revision;
  const details = { ...revision.details, ...typed };
  const span =
    typed.date &&
    retime(spanOf(original), openedDetails, {
      ...openedDetails,
      date: typed.date
    });

  if (!span || 'problem' in span) {
    return { ...revision, details };
  }

  const session = { ...workout.session, ...spanFields(span) };

  return { ...revision, details, workout: { ...workout, session } };
}

export function hasChanges({
  original,
  workout,
  openedDetails,
  details
}: Revision): boolean {
  const opened = editable(original);

  return !(
    details.name === openedDetails.name &&
    details.note === openedDetails.note &&
    isSameTiming(openedDetails, details) &&
    isSameList(opened.session.blocks, workout.session.blocks) &&
    isSameList(opened.sets, workout.sets)
  );
}

export function revisedSpan({
  original,
  openedDetails,
  details
}: Revision): Span | TimingFault {
  return retime(spanOf(original), openedDetails, details);
}

function timingFault(revision: Revision, now: Date): TimingFault | null {
  // What another device's clock or zone wrote is not the user's mistake.
  if (
    !revision.isNew &&
    isSameTiming(revision.openedDetails, revision.details)
  ) {
    return null;
  }

  const span = revisedSpan(revision);

  return 'problem' in span ? span : futureFault(span, now);
}

export function detailProblems(revision: Revision, now: Date): DetailProblems {
  const fault = timingFault(revision, now);

  return {
    name: nameSchema.safeParse(revision.details.name).error?.issues[0]?.message,
    note: noteSchema.safeParse(revision.details.note).error?.issues[0]?.message,
    ...(fault && { [fault.field]: fault.problem })
  };
}

function timingChanges(revision: Revision): Partial<Session> {
  if (isSameTiming(revision.openedDetails, revision.details)) {
    return {};
  }

  const span = revisedSpan(revision);

  if ('problem' in span) {
    throw new Refusal(span.problem, span.field);
  }

  // The sets keep their own times: stamping each would overwrite an edit that
  // another device has yet to send. So the end no longer follows the last one.
  return { ...spanFields(span), autoClosed: false };
}

/** Applies what the user changed, and only that, to the workout as it is stored by now. */
export function applyRevision(revision: Revision, latest: Workout): Workout {
  const { original, workout, openedDetails, details } = revision;
  const opened = editable(original);

  return {
    session: {
      ...latest.session,
      ...changedFields(openedDetails, {
        name: details.name,
        note: details.note
      }),
      ...timingChanges(revision),
      blocks: mergeBlocks(
        opened.session.blocks,
        workout.session.blocks,
        latest.session.blocks
      )
    },
    sets: mergeSets(opened.sets, workout.sets, latest.sets)
  };
}
