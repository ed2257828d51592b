import type { AppleHealth } from '@/services/health/health-store';
import type { StoredWorkout } from '@ironcue/domain/health/external';
import type { Span } from '@ironcue/domain/health/span';
import { isPlausible, type Sample } from '@ironcue/domain/heart-rate/chunk';
import { summariseSamples } from '@ironcue/domain/heart-rate/summary';
import { parseISO } from 'date-fns/parseISO';
import { applicationId } from 'expo-application';
import { openURL } from 'expo-linking';
import healthKit, {
  type AnchoredQueryResults,
  type HealthInputOptions,
  type HealthPermission,
  type HealthStatusResult,
  type HealthValue,
  type HKWorkoutQueriedSampleType
} from 'react-native-health';

const { Activities, Permissions } = healthKit.Constants;

const PAGE_SIZE = 500;
// The library's HealthStatusCode exists only in its types.
const SHARING_AUTHORIZED = 2;

function call<Result>(
  start: (done: (error: unknown, result: Result) => void) => void
): Promise<Result> {
  return new Promise((resolve, reject) =>
    start((cause, result) =>
      cause
        ? reject(new Error('HealthKit refused a call.', { cause }))
        : resolve(result)
    )
  );
}

/** One type at a time, because the library answers a list in no fixed order. */
async function mayWrite(type: HealthPermission): Promise<boolean> {
  const { permissions } = await call<HealthStatusResult>(done =>
    healthKit.getAuthStatus({ permissions: { read: [], write: [type] } }, done)
  );

  return permissions.write[0] === SHARING_AUTHORIZED;
}

// The library writes offsets as +0100, which Date.parse need not accept.
function workoutOf(sample: HKWorkoutQueriedSampleType): StoredWorkout {
  return {
    own: sample.sourceId === applicationId,
    startedAt: parseISO(sample.start).toISOString(),
    endedAt: parseISO(sample.end).toISOString(),
    activity: sample.activityName
  };
}

function readWorkouts(
  options: HealthInputOptions
): Promise<AnchoredQueryResults> {
  return call(done => healthKit.getAnchoredWorkouts(options, done));
}

function datesOf({ startedAt, endedAt }: Span): HealthInputOptions {
  return { startDate: startedAt, endDate: endedAt };
}

async function readSamples(span: Span): Promise<(Sample & { own: boolean })[]> {
  const samples = await call<(HealthValue & { sourceId?: string })[]>(done =>
    healthKit.getHeartRateSamples({ ...datesOf(span), ascending: true }, done)
  );

  return samples.map(({ startDate, value, sourceId }) => ({
    t: parseISO(startDate).getTime(),
    bpm: value,
    own: sourceId === applicationId
  }));
}

export const appleHealth: AppleHealth = {
  kind: 'appleHealth',
  availability: async () =>
    (await call<boolean>(done => healthKit.isAvailable(done)))
      ? 'ready'
      : 'unsupported',
  async request(access) {
    const types = [Permissions.Workout, Permissions.HeartRate];
    const permissions = { read: [], write: [], [access]: types };

    await call(done => healthKit.initHealthKit({ permissions }, done));
  },
  granted: async access => ({
    workouts: access === 'read' || (await mayWrite(Permissions.Workout)),
    heartRate: access === 'read' || (await mayWrite(Permissions.HeartRate))
  }),
  async openSettings() {
    await openURL('x-apple-health://');
  },
  async workouts(cursor) {
    const { data, anchor } = await readWorkouts({
      limit: PAGE_SIZE,
      ...(cursor && { anchor: cursor })
    });

    return {
      workouts: data.map(workoutOf),
      cursor: anchor,
      more: data.length > 0
    };
  },
  heartRate: async span =>
    summariseSamples(
      (await readSamples(span)).filter(({ bpm }) => isPlausible(bpm))
    ),
  async addWorkout(span) {
    const type = Activities.TraditionalStrengthTraining;

    await call(done => healthKit.saveWorkout({ ...datesOf(span), type }, done));
  },
  async addSample({ t, bpm }) {
    // The native side reads `date`, whatever its types say.
    const sample = { value: bpm, date: new Date(t).toISOString() };

    await call(done => healthKit.saveHeartRateSample(sample, done));
  },
  hasOwnWorkout: async span =>
    (await readWorkouts(datesOf(span))).data.map(workoutOf).some(
      // HealthKit keeps times as fractions, which can come back a little off.
      ({ own, startedAt }) =>
        own && Date.parse(startedAt) - Date.parse(span.startedAt) < 1000
    ),
  ownSamples: async span => (await readSamples(span)).filter(({ own }) => own)
};
