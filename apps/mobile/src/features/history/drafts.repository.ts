import type { LocalStore, LocalValue } from '@/db/store.types';
import { localQuery } from '@/db/topics';
import {
  revisionSchema,
  type Revision
} from '@ironcue/domain/history/revision';
import { z } from 'zod';

/** A stored session, or the day, and perhaps the assignment, for which a past workout is being logged. */
const subjectSchema = z.union([
  z.object({ sessionId: z.string() }),
  z.object({ date: z.string(), assignmentId: z.string().optional() })
]);

const draftSchema = z.object({
  subject: subjectSchema,
  revision: revisionSchema
});

export type DraftSubject = z.output<typeof subjectSchema>;
export type KeptDraft = z.output<typeof draftSchema>;

// One list rather than a slot each, so that History can show them all.
export const DRAFTS: LocalValue<KeptDraft[]> = {
  key: 'workout-drafts',
  schema: z.array(draftSchema),
  initial: []
};

export const draftsQuery = localQuery(DRAFTS);

function keyOf(subject: DraftSubject): string {
  if ('sessionId' in subject) {
    return `session/${subject.sessionId}`;
  }

  return subject.assignmentId
    ? `assignment/${subject.assignmentId}`
    : `date/${subject.date}`;
}

export async function readDraft(
  { local }: LocalStore,
  subject: DraftSubject
): Promise<Revision | undefined> {
  return (await local.get(DRAFTS)).find(
    draft => keyOf(draft.subject) === keyOf(subject)
  )?.revision;
}

/** Null drops the subject's draft. */
export async function keepDraft(
  { local }: LocalStore,
  subject: DraftSubject,
  revision: Revision | null
): Promise<void> {
  const others = (await local.get(DRAFTS)).filter(
    draft => keyOf(draft.subject) !== keyOf(subject)
  );

  await local.set(
    DRAFTS,
    revision ? [...others, { subject, revision }] : others
  );
}
