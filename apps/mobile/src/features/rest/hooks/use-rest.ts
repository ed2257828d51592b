import { attempt } from '@/components/ui/toast';
import { restAfterSet } from '@/features/rest/rest-after.service';
import {
  changeRest,
  restingQuery,
  type Resting
} from '@/features/rest/rest.repository';
import { useClock } from '@/lib/use-clock';
import { useStore } from '@/providers/account-context';
import { useServices } from '@/providers/services-context';
import { useStoreQuery } from '@/providers/store-query';
import { secondsLeft, shiftRest } from '@ironcue/domain/lifecycle/rest';
import type { Block } from '@ironcue/domain/records/session';
import type { SetEntry } from '@ironcue/domain/records/set-entry';

export interface Countdown extends Resting {
  seconds: number;
}

/** Renders again each second of a rest. Undefined until read; null when not resting. */
export function useCountdown(): Countdown | null | undefined {
  const resting = useStoreQuery(restingQuery);
  const seconds = useClock(now =>
    resting ? secondsLeft(resting.rest, now) : 0
  );

  return resting && (seconds > 0 ? { ...resting, seconds } : null);
}

interface RestControls {
  restAfter(set: SetEntry, block: Block): void;
  shift(seconds: number): void;
  skip(): void;
}

export function useRestControls(): RestControls {
  const store = useStore();
  const { clock } = useServices();

  return {
    restAfter: ({ id }, block) =>
      attempt(() => restAfterSet(store, id, block, clock.now())),
    shift: seconds =>
      attempt(() =>
        changeRest(store, rest => shiftRest(rest, seconds, clock.now()))
      ),
    skip: () => attempt(() => changeRest(store, () => null))
  };
}
