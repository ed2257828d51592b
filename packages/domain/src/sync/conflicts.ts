import type { SessionData } from '@ironcue/domain/records/session';
import type { DataOf, Resource, Version } from '@ironcue/domain/sync/resources';

/**
 * A stamp for records brought in from outside. It loses to any edit or deletion,
 * even one not yet pulled. Stored records carry it, so it can never change.
 */
export const LONG_AGO = '2000-01-01T00:00:00.000Z';

interface LiveSession {
  updatedAt: string;
  data: SessionData;
}

type Rule<Data> = (
  stored: Version<Data>,
  incoming: Version<Data>
) => Version<Data>;

function newer<Stamped extends { updatedAt: string }>(
  stored: Stamped,
  incoming: Stamped
): Stamped {
  return incoming.updatedAt > stored.updatedAt ? incoming : stored;
}

function isLive(version: Version<SessionData>): version is LiveSession {
  return version.data !== null;
}

function finishedByOwner({ data }: LiveSession): boolean {
  return data.state === 'finished' && !data.autoClosed;
}

function closedByServer({ data }: LiveSession): boolean {
  return data.state === 'finished' && data.autoClosed;
}

function resolveState(stored: LiveSession, incoming: LiveSession): LiveSession {
  if (finishedByOwner(stored) !== finishedByOwner(incoming)) {
    return finishedByOwner(stored) ? stored : incoming;
  }

  if (closedByServer(stored) === closedByServer(incoming)) {
    return newer(stored, incoming);
  }

  const [closed, other] = closedByServer(stored)
    ? [stored, incoming]
    : [incoming, stored];

  if (other.data.state === 'discarded') {
    return other;
  }

  if (newer(closed, other) === closed) {
    return closed;
  }

  // A device that logs on, unaware of the auto-close, keeps what it added.
  const { state, autoClosed, startedAt, endedAt } = closed.data;

  return {
    updatedAt: other.updatedAt,
    data: { ...other.data, state, autoClosed, startedAt, endedAt }
  };
}

function privacyStamp({ data, updatedAt }: LiveSession): string {
  return data.privacyAt ?? updatedAt;
}

function resolveSession(
  stored: Version<SessionData>,
  incoming: Version<SessionData>
): Version<SessionData> {
  if (!isLive(stored) || !isLive(incoming)) {
    return newer(stored, incoming);
  }

  const winner = resolveState(stored, incoming);
  const chooser =
    privacyStamp(incoming) > privacyStamp(stored) ? incoming : stored;
  const { liveEnabled, shared } = chooser.data;
  const privacyAt = privacyStamp(chooser);
  const agreed =
    privacyAt === privacyStamp(winner) &&
    liveEnabled === winner.data.liveEnabled &&
    shared === winner.data.shared;

  return agreed
    ? winner
    : {
        updatedAt: winner.updatedAt,
        data: { ...winner.data, liveEnabled, shared, privacyAt }
      };
}

const RULES: { [Name in Resource]?: Rule<DataOf<Name>> } = {
  sessions: resolveSession
};

/**
 * Which of two writes wins. Returns `stored` itself when nothing changes,
 * `incoming` itself when it wins whole, and otherwise a merge of the two.
 */
export function resolveWrite<Name extends Resource>(
  resource: Name,
  stored: Version<DataOf<Name>> | undefined,
  incoming: Version<DataOf<Name>>
): Version<DataOf<Name>> {
  const rule: Rule<DataOf<Name>> = RULES[resource] ?? newer;

  return stored ? rule(stored, incoming) : incoming;
}
