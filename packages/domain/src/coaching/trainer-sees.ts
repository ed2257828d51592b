import type { SessionData } from '@ironcue/domain/records/session';

/** Whether a finished workout is shared. The server's `sharedSessions` enforces the same in SQL. */
export function trainerSees(
  { state, origin, autoClosed, startedAt }: SessionData,
  link: { shareHistory: boolean; linkedAt: string | undefined }
): boolean {
  const sinceLink =
    link.linkedAt !== undefined &&
    Date.parse(startedAt) >= Date.parse(link.linkedAt);

  return (
    state === 'finished' &&
    origin !== 'external' &&
    !autoClosed &&
    (link.shareHistory || sinceLink)
  );
}
