import {
  answerSchema,
  isSameRoom,
  liveEventSchema,
  restReportSchema,
  roomKeySchema,
  type LiveEvent,
  type RoomKey
} from '@ironcue/domain/live/events';
import { Refusal } from '@ironcue/domain/problems';
import { answerCue, sendCue } from '@server/features/live/cues.service';
import type { Hub } from '@server/features/live/live.types';
import { takeSeat, type Seat } from '@server/features/live/seat.service';
import {
  followTraining,
  type TrainingList
} from '@server/features/live/training.service';
import { visitBy } from '@server/features/live/visits.utils';
import { relayBeat, reportRest } from '@server/features/live/vitals.service';
import type {
  DeviceSocket,
  Handlers
} from '@server/features/realtime/realtime.types';
import {
  serveRequests,
  type Throttle
} from '@server/features/realtime/requests.service';

export function serveLive(
  hub: Hub,
  socket: DeviceSocket,
  throttle: Throttle
): void {
  const caller = socket.data;
  const seats = new Set<Seat>();
  let training: TrainingList | undefined;

  async function leave(key: RoomKey): Promise<void> {
    await [...seats].find(({ visit }) => isSameRoom(visit, key))?.leave();
  }

  /** An event that names no owner is for the joined room with its session, else the sender's own. */
  function ownerOf({ userId, sessionId }: LiveEvent): string {
    const [seat, another] = [...seats].filter(
      ({ visit }) => visit.sessionId === sessionId
    );

    if (another && !userId) {
      throw new Refusal('required', 'userId');
    }

    return userId ?? seat?.visit.userId ?? caller.userId;
  }

  const handlers: Handlers = {
    async join(body) {
      const key = roomKeySchema.parse(body);

      await leave(key);

      return takeSeat(hub, socket, visitBy(caller, key), seats);
    },
    async leave(body) {
      await leave(roomKeySchema.parse(body));

      return {};
    },
    async live(body) {
      const event = liveEventSchema.parse(body);
      const visit = visitBy(caller, {
        userId: ownerOf(event),
        sessionId: event.sessionId
      });

      return {
        event: await (event.type === 'hr'
          ? relayBeat(hub, visit, event)
          : sendCue(hub, visit, event))
      };
    },
    answer: async body => ({
      accepted: await answerCue(hub, caller, answerSchema.parse(body))
    }),
    async rest(body) {
      const { sessionId, msLeft } = restReportSchema.parse(body);

      await reportRest(hub, visitBy(caller, { ...caller, sessionId }), msLeft);

      return {};
    },
    async training() {
      training ??= await followTraining(hub, socket);

      return { items: training.items() };
    }
  };

  serveRequests(socket, handlers, {
    logger: hub.logger,
    throttle,
    onGone: () =>
      Promise.all([training?.stop(), ...[...seats].map(seat => seat.leave())])
  });
}
