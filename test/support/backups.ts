import { TRAINING_LISTS } from '@ironcue/domain/export/backup-format';
import { openBackup } from '@ironcue/domain/export/open-backup';
import { restoreBackup } from '@ironcue/domain/export/restore';
import { writeBackup } from '@ironcue/domain/export/write-backup';
import { joined } from '@test/fakes/files';

export function bytesOf(text: string) {
  return new TextEncoder().encode(text);
}

/** The text of an export of these workouts and lists, by the user `owner`. */
export function backupOf({ workouts = [], owner = 'owner', ...given } = {}) {
  const lists = {
    sessions: workouts.map(({ session }) => session),
    sets: workouts.flatMap(({ sets }) => sets),
    ...given
  };
  const training = Object.fromEntries(
    Object.keys(TRAINING_LISTS).map(list => [list, [lists[list] ?? []]])
  );

  return joined(
    writeBackup(
      { exportedAt: '2026-03-03T00:00:00.000Z', user: { id: owner } },
      { training }
    )
  );
}

export async function restored(text: string, into = {}) {
  return restoreBackup(await openBackup(bytesOf(text)), {
    userId: 'other',
    training: false,
    ...into
  });
}

/** What was restored, as `bulk.add` and `POST /sync/push` take it. */
export function arrivalsOf({ workouts, ...lists }) {
  const stamped = (updatedAt, { id, ...data }) => ({ id, updatedAt, data });
  const all = {
    ...lists,
    sessions: workouts.map(one => stamped(one.updatedAt, one.session)),
    sets: workouts.flatMap(one =>
      one.sets.map(set => stamped(one.updatedAt, set))
    )
  };

  return Object.entries(TRAINING_LISTS).flatMap(([list, resource]) =>
    all[list].map(record => ({ resource, ...record }))
  );
}
