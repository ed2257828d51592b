import type { DeviceEvents, Requests } from '@ironcue/domain/live/protocol';
import type { Signal } from '@server/features/live/live.types';
import type { Caller } from '@server/lib/route';
import type { Socket } from 'socket.io';

/** What servers tell each other. */
export interface PeerEvents {
  changed(userIds: string[], exceptSignInIds: string[]): void;
  signals(signals: Signal[]): void;
}

export type DeviceSocket = Socket<object, DeviceEvents, PeerEvents, Caller>;

export type Handlers = {
  [Name in keyof Requests]: (body: unknown) => Promise<Requests[Name][1]>;
};
