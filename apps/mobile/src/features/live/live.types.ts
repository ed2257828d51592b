import type { Reader } from '@/features/live/live-format.utils';
import type { RoomKey } from '@ironcue/domain/live/events';
import type { Room } from '@ironcue/domain/live/room';

/** What each part of the Live Monitor draws from. */
export interface Monitor extends Reader {
  roomKey: RoomKey;
  room: Room;
  /** False while offline and once the workout has ended. */
  live: boolean;
}
