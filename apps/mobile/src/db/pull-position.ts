import { FORMAT, type Values } from '@/db/values';
import { NOTIFICATION_KINDS } from '@ironcue/domain/coaching/notification';
import { RESOURCES } from '@ironcue/domain/sync/resources';
import { SERVER_RESOURCES } from '@ironcue/domain/sync/server-resources';

const POSITION_KEY = 'sync/position';

/** A release that understands more pulls again what an earlier one skipped. */
const UNDERSTOOD = [
  FORMAT,
  ...RESOURCES,
  ...SERVER_RESOURCES,
  ...NOTIFICATION_KINDS
].join();

export interface PullPosition {
  cursor?: string;
  epoch?: string;
  lastSyncedAt?: string;
  /** A pull from the top skips heart rate, and fetches it once all else is here. */
  heartRate?: 'skipping' | { cursor?: string };
}

export async function readPosition(values: Values): Promise<PullPosition> {
  const { understood, ...position } =
    (await values.read<PullPosition & { understood?: string }>(POSITION_KEY)) ??
    {};

  return understood === UNDERSTOOD
    ? position
    : { ...position, cursor: undefined };
}

export async function movePosition(
  values: Values,
  move: PullPosition
): Promise<void> {
  await values.write(POSITION_KEY, {
    ...(await readPosition(values)),
    ...move,
    understood: UNDERSTOOD
  });
}
