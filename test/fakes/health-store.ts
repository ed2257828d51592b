import type {
  Access,
  AppleHealth,
  Availability,
  Grant,
  HealthConnect,
  PhoneHealthStore
} from '@/services/health/health-store';
import type {
  HeartRateFigures,
  StoredWorkout
} from '@ironcue/domain/health/external';
import type { Span } from '@ironcue/domain/health/span';
import type { Sample } from '@ironcue/domain/heart-rate/chunk';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const ANSWERS = ['all', 'workouts', 'nothing'] as const;

interface HeldWorkout extends StoredWorkout, Partial<HeartRateFigures> {
  /** Its place in the order of arrival, which a cursor counts in. */
  number: number;
  sessionId?: string;
  version?: number;
}

interface State {
  kind: PhoneHealthStore['kind'];
  availability: Availability;
  /** What the user allows when asked, or has changed it to since. */
  allowed: Record<Access, (typeof ANSWERS)[number]>;
  /** Thrown by each read and write once `after` more of them have worked. */
  fault: { error: Error; after: number } | null;
  pageSize: number;
  calls: number;
  workouts: HeldWorkout[];
  /** Those that Ironcue wrote. */
  samples: (Sample & { sessionId?: string })[];
}

export interface FakeHealthStore
  extends Omit<HealthConnect, 'kind'>, Omit<AppleHealth, 'kind'> {
  readonly kind: State['kind'];
  state: StoreApi<State>;
  allow(access: Access, answer: State['allowed'][Access]): void;
  /** Workouts from another app. */
  record(...workouts: (Span & Partial<HeldWorkout>)[]): void;
}

export function isDuring({ startedAt, endedAt }: Span, { t }: Sample): boolean {
  return t >= Date.parse(startedAt) && t < Date.parse(endedAt);
}

/** A phone's health store in memory. `kind` says which one it behaves as. */
export function createFakeHealthStore(
  initial: Partial<State> = {}
): FakeHealthStore {
  const state = createStore<State>(() => ({
    kind: 'healthConnect',
    availability: 'ready',
    allowed: { read: 'all', write: 'all' },
    fault: null,
    pageSize: 1000,
    calls: 0,
    workouts: [],
    samples: [],
    ...initial
  }));
  const { getState: get, setState: set } = state;
  let arrivals = 0;

  function grantOf(access: Access): Grant {
    const answer = get().allowed[access];

    return { workouts: answer !== 'nothing', heartRate: answer === 'all' };
  }

  function hidesDenial(access: Access): boolean {
    return get().kind === 'appleHealth' && access === 'read';
  }

  /** False where the store shows nothing and gives no reason. */
  function reach(access: Access, part: keyof Grant): boolean {
    const { fault, calls } = get();

    set({
      calls: calls + 1,
      fault: fault && { ...fault, after: fault.after - 1 }
    });

    if (fault && fault.after <= 0) {
      throw fault.error;
    }

    if (!grantOf(access)[part] && !hidesDenial(access)) {
      throw new Error(`No permission to ${access} ${part}.`);
    }

    return grantOf(access)[part];
  }

  const record: FakeHealthStore['record'] = (...added) =>
    set({
      workouts: get().workouts.concat(
        added.map(workout => ({
          own: false,
          activity: 'RUNNING',
          ...workout,
          number: ++arrivals
        }))
      )
    });

  function drop(part: keyof Grant, id: string): void {
    const { workouts, samples } = get();

    set(
      part === 'workouts'
        ? { workouts: workouts.filter(({ sessionId }) => sessionId !== id) }
        : { samples: samples.filter(({ sessionId }) => sessionId !== id) }
    );
  }

  return {
    get kind() {
      return get().kind;
    },
    state,
    record,
    allow: (access, answer) =>
      set({ allowed: { ...get().allowed, [access]: answer } }),
    availability: async () => get().availability,
    async request() {},
    granted: async access =>
      hidesDenial(access)
        ? { workouts: true, heartRate: true }
        : grantOf(access),
    async openSettings() {},
    openInstallPage: async () => set({ availability: 'ready' }),
    async workouts(cursor) {
      const shown = reach('read', 'workouts');
      const later = get().workouts.filter(
        ({ number }) => number > Number(cursor)
      );
      const page = later.slice(0, get().pageSize);

      return {
        workouts: page.filter(({ own }) => shown || own),
        cursor: String(page.at(-1)?.number ?? Number(cursor)),
        more: later.length > page.length
      };
    },
    async heartRate({ startedAt }) {
      const held = reach('read', 'heartRate')
        ? get().workouts.find(workout => workout.startedAt === startedAt)
        : undefined;

      return { hrAvg: held?.hrAvg ?? null, hrMax: held?.hrMax ?? null };
    },
    async put({ sessionId, name: title, startedAt, endedAt }, version) {
      const held = get().workouts.find(each => each.sessionId === sessionId);

      reach('write', 'workouts');

      if (version > (held?.version ?? 0)) {
        drop('workouts', sessionId);
        record({ own: true, sessionId, version, title, startedAt, endedAt });
      }
    },
    async putHeartRate({ sessionId, samples }) {
      reach('write', 'heartRate');
      drop('heartRate', sessionId);
      set({
        samples: get().samples.concat(
          samples.map(sample => ({ ...sample, sessionId }))
        )
      });
    },
    async remove(part, sessionId) {
      reach('write', part);
      drop(part, sessionId);
    },
    async addWorkout({ startedAt, endedAt }) {
      reach('write', 'workouts');
      record({ own: true, startedAt, endedAt });
    },
    async addSample(sample) {
      reach('write', 'heartRate');
      set({ samples: [...get().samples, sample] });
    },
    async hasOwnWorkout(span) {
      reach('write', 'workouts');

      return get().workouts.some(
        ({ own, startedAt }) => own && startedAt === span.startedAt
      );
    },
    async ownSamples(span) {
      reach('write', 'heartRate');

      return get().samples.filter(sample => isDuring(span, sample));
    }
  };
}
