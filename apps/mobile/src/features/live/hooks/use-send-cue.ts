import { attempt } from '@/components/ui/toast';
import { useAccount } from '@/providers/account-context';
import type { Cue } from '@ironcue/domain/live/cues';
import {
  liveEventSchema,
  type EventOf,
  type RoomKey
} from '@ironcue/domain/live/events';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

interface Sender<Payload> {
  busy: boolean;
  /** True once the server has stored it. A failure is shown. */
  send(payload: Payload): Promise<boolean>;
}

export function useSendCue<Type extends Cue['type']>(
  room: RoomKey,
  type: Type
): Sender<EventOf<Type>['payload']> {
  const { connection, sync } = useAccount();
  const [busy, setBusy] = useState(false);
  // One whose reply was lost goes again under the same id, and so arrives once.
  const unconfirmed = useRef<{ id: string; content: string }>(null);

  async function deliver(payload: unknown): Promise<void> {
    const content = JSON.stringify(payload);
    const id =
      unconfirmed.current?.content === content
        ? unconfirmed.current.id
        : randomUUID();

    unconfirmed.current = { id, content };

    if (type === 'addExercise') {
      // It may be an exercise that was created a moment ago.
      await sync.syncNow();
    }

    await connection.request(
      'live',
      liveEventSchema.parse({ ...room, id, type, payload })
    );
    unconfirmed.current = null;
  }

  return {
    busy,
    send(payload) {
      setBusy(true);

      return attempt(() => deliver(payload)).finally(() => setBusy(false));
    }
  };
}
