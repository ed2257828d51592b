import { readDuration } from '@ironcue/domain/import/cells/durations';
import { digestOf, keyOf, splitAt } from '@ironcue/domain/import/cells/text';
import { Ids } from '@ironcue/domain/import/ids';
import type {
  DraftBlock,
  DraftWorkout,
  ReadContext
} from '@ironcue/domain/import/log.types';
import { readSet } from '@ironcue/domain/import/read-set';
import { timingOf } from '@ironcue/domain/import/timing';
import { isAssisted } from '@ironcue/domain/import/tracking';
import { LIMITS } from '@ironcue/domain/limits';
import { sessionSchema, type Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';
import { tidySupersets } from '@ironcue/domain/training/supersets';
import type { Workout } from '@ironcue/domain/training/workout';

/** The text within its limit. What is cut off is listed. */
export function fitted(
  text: string,
  limit: 'name' | 'note',
  line: number,
  { changed }: ReadContext
): string {
  const [kept, value] = splitAt(text, LIMITS[limit]);

  if (value !== '') {
    changed.push({ line, reason: 'text_cut', value });
  }

  return kept;
}

function noteOf(lines: string[], line: number, context: ReadContext): string {
  const text = lines.filter(Boolean).join('\n');

  return (
    text && fitted(context.log.format.readNote(text), 'note', line, context)
  );
}

/** The blocks of each session that a workout needs to stay within the limits. */
function partsOf(blocks: DraftBlock[]): DraftBlock[][] {
  const parts: DraftBlock[][] = [];
  let room = 0;

  for (const block of blocks) {
    for (let at = 0; at < block.sets.length; at += LIMITS.sessionSets) {
      const sets = block.sets.slice(at, at + LIMITS.sessionSets);

      if (
        sets.length > room ||
        parts.at(-1)!.length === LIMITS.sessionExercises
      ) {
        parts.push([]);
        room = LIMITS.sessionSets;
      }

      parts.at(-1)!.push({ ...block, sets, ...(at && { notes: new Set() }) });
      room -= sets.length;
    }
  }

  return parts;
}

/** Positions count skipped rows too, since an answer can bring one back. */
function contentsOf(
  drafts: DraftBlock[],
  sessionId: string,
  context: ReadContext
): { blocks: Block[]; sets: SetEntry[] } {
  const { format, decimalMark } = context.log;
  const blockIds = new Ids();
  const blocks: Block[] = [];
  const sets: SetEntry[] = [];

  for (const [position, draft] of drafts.entries()) {
    const { key: exerciseId, name } = draft.exercise;
    const assisted = isAssisted(name);
    const base = `${sessionId.slice(-60)}.${position}`;
    const blockId = blockIds.take(base, draft.id && format.readName(draft.id));
    const notes = [...draft.notes];
    const before = sets.length;

    for (const [order, row] of draft.sets.entries()) {
      const id = format.statesIds
        ? context.setIds.take(`${base}.${order}`, format.readName(row.id))
        : `${base}.${order}`;
      const read = readSet(row, assisted, context);

      if (read) {
        const { weight, reps, kind, rpe, seconds, metres, leftovers } = read;

        sets.push({
          id,
          sessionId,
          exerciseId,
          blockId,
          order,
          weight,
          reps,
          completed: true,
          kind,
          rpe,
          seconds,
          metres,
          completedAt: null,
          editedAt: null
        });

        if (leftovers.length > 0) {
          notes.push(`#${sets.length - before} ${leftovers.join(', ')}`);
        }
      }
    }

    if (sets.length > before) {
      const rest = draft.rest
        ? readDuration(draft.rest, 'set', decimalMark)
        : NaN;

      blocks.push({
        id: blockId,
        exerciseId,
        restSeconds: rest <= LIMITS.restSeconds ? rest : null,
        supersetGroup: draft.superset
          ? drafts.findIndex(({ superset }) => superset === draft.superset)
          : null,
        note: noteOf(notes, draft.line, context),
        plan: null
      });
    }
  }

  return { blocks: tidySupersets(blocks), sets };
}

/** None if all of its rows are skipped, several if it is past a session's limits. */
export function* readWorkout(
  draft: DraftWorkout,
  context: ReadContext
): Generator<Workout> {
  const { readName } = context.log.format;
  const timing = timingOf(draft, context);

  if (typeof timing === 'string') {
    for (const { line } of draft.blocks.flatMap(({ sets }) => sets)) {
      context.skipped.push({ line, reason: timing, value: draft.date });
    }

    return;
  }

  const title = readName(draft.title);
  const session = sessionSchema.parse({
    ...timing,
    state: 'finished',
    origin: 'imported',
    name: fitted(title, 'name', draft.line, context),
    note: noteOf([...draft.notes], draft.line, context)
  });

  // A title can change between exports, so it counts only for want of a time.
  const key =
    timing.minute ?? `${timing.localDate}-${digestOf(keyOf(title)).slice(-6)}`;

  for (const [part, drafts] of partsOf(draft.blocks).entries()) {
    const id = context.sessionIds.take(`i${key}`, readName(draft.workoutId));
    const { blocks, sets } = contentsOf(drafts, id, context);

    if (part > 0) {
      const { line } = drafts[0]!.sets[0]!;

      context.changed.push({ line, reason: 'workout_split', value: '' });
    }

    if (sets.length > 0) {
      yield { session: { ...session, id, blocks }, sets };
    }
  }
}
