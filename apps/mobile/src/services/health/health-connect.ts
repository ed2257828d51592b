import {
  QuotaExceeded,
  type Availability,
  type HealthConnect
} from '@/services/health/health-store';
import { readWorkouts } from '@/services/health/health-connect-pages';
import type { OutgoingWorkout } from '@ironcue/domain/health/writing';
import { openURL } from 'expo-linking';
import {
  aggregateRecord,
  deleteRecordsByUuids,
  ExerciseType,
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  insertRecords,
  openHealthConnectSettings,
  requestPermission,
  SdkAvailabilityStatus,
  type HealthConnectRecord,
  type HeartRateRecord
} from 'react-native-health-connect';

const INSTALL_PAGE =
  'https://play.google.com/store/apps/details?id=com.google.android.apps.healthdata';

const RECORD_TYPES = {
  workouts: 'ExerciseSession',
  heartRate: 'HeartRate'
} as const;

// Without it, reads reach back only 30 days before the first grant.
const HISTORY = {
  accessType: 'read',
  recordType: 'ReadHealthDataHistory'
} as const;

const AVAILABILITY: Record<number, Availability> = {
  [SdkAvailabilityStatus.SDK_AVAILABLE]: 'ready',
  [SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED]:
    'needsInstall'
};

/** A spent quota and a missing record have no codes of their own. */
function says(error: unknown, words: RegExp): boolean {
  return error instanceof Error && words.test(error.message);
}

async function call<Result>(task: () => Promise<Result>): Promise<Result> {
  try {
    // Each time, as Health Connect can be installed while Ironcue runs.
    await initialize();

    return await task();
  } catch (cause) {
    throw says(cause, /quota|rate limit/i)
      ? new QuotaExceeded('Health Connect’s quota is spent.', { cause })
      : cause;
  }
}

async function insert(record: HealthConnectRecord): Promise<void> {
  await call(() => insertRecords([record]));
}

function placed(
  { sessionId, startedAt, endedAt }: OutgoingWorkout,
  version: number
): Pick<HeartRateRecord, 'startTime' | 'endTime' | 'metadata'> {
  return {
    startTime: startedAt,
    endTime: endedAt,
    metadata: { clientRecordId: sessionId, clientRecordVersion: version }
  };
}

export const healthConnect: HealthConnect = {
  kind: 'healthConnect',
  availability: async () => AVAILABILITY[await getSdkStatus()] ?? 'unsupported',
  async request(accessType) {
    const permissions = Object.values(RECORD_TYPES).map(recordType => ({
      accessType,
      recordType
    }));

    await call(() =>
      requestPermission(
        accessType === 'read' ? [...permissions, HISTORY] : permissions
      )
    );
  },
  async granted(access) {
    const types = (await call(getGrantedPermissions))
      .filter(({ accessType }) => accessType === access)
      .map(({ recordType }) => recordType);

    return {
      workouts: types.includes(RECORD_TYPES.workouts),
      heartRate: types.includes(RECORD_TYPES.heartRate)
    };
  },
  openSettings: async () => openHealthConnectSettings(),
  async openInstallPage() {
    await openURL(INSTALL_PAGE);
  },
  workouts: cursor => call(() => readWorkouts(cursor)),
  async heartRate({ startedAt: startTime, endedAt: endTime }) {
    const { BPM_AVG, BPM_MAX } = await call(() =>
      aggregateRecord({
        recordType: 'HeartRate',
        timeRangeFilter: { operator: 'between', startTime, endTime }
      })
    );

    return { hrAvg: BPM_AVG || null, hrMax: BPM_MAX || null };
  },
  put: (workout, version) =>
    insert({
      ...placed(workout, version),
      recordType: 'ExerciseSession',
      exerciseType: ExerciseType.STRENGTH_TRAINING,
      title: workout.name || undefined
    }),
  putHeartRate: (workout, version) =>
    insert({
      ...placed(workout, version),
      recordType: 'HeartRate',
      samples: workout.samples.map(({ t, bpm }) => ({
        time: new Date(t).toISOString(),
        beatsPerMinute: bpm
      }))
    }),
  async remove(part, sessionId) {
    try {
      await call(() =>
        deleteRecordsByUuids(RECORD_TYPES[part], [], [sessionId])
      );
    } catch (error) {
      if (!says(error, /invalid uid/i)) {
        throw error;
      }
    }
  }
};
