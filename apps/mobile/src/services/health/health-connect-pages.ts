import type { WorkoutPage } from '@/services/health/health-store';
import type { StoredWorkout } from '@ironcue/domain/health/external';
import { applicationId } from 'expo-application';
import {
  ExerciseType,
  getChanges,
  readRecords,
  type RecordResult
} from 'react-native-health-connect';

/** With a `pageToken` while listing everything, and without one after that. */
interface Cursor {
  changesToken: string;
  pageToken?: string;
}

const ACTIVITIES = new Map<number, string>(
  Object.entries(ExerciseType).map(([name, type]) => [type, name])
);

function workoutOf(record: RecordResult<'ExerciseSession'>): StoredWorkout {
  return {
    own: record.metadata?.dataOrigin === applicationId,
    startedAt: record.startTime,
    endedAt: record.endTime,
    activity: ACTIVITIES.get(record.exerciseType) ?? '',
    title: record.title,
    notes: record.notes,
    utcOffsetSeconds: record.startZoneOffset?.totalSeconds
  };
}

async function listed({
  changesToken,
  pageToken
}: Cursor): Promise<WorkoutPage> {
  const page = await readRecords('ExerciseSession', {
    timeRangeFilter: { operator: 'after', startTime: '1970-01-01T00:00:00Z' },
    ascendingOrder: false,
    pageToken
  });

  return {
    workouts: page.records.map(workoutOf),
    cursor: JSON.stringify({ changesToken, pageToken: page.pageToken }),
    more: Boolean(page.pageToken)
  };
}

/** The token comes first, so that a workout added during the listing is a change. */
async function firstPage(): Promise<WorkoutPage> {
  const changes = await getChanges({ recordTypes: ['ExerciseSession'] });

  return listed({ changesToken: changes.nextChangesToken });
}

async function changed({ changesToken }: Cursor): Promise<WorkoutPage> {
  const changes = await getChanges({ changesToken });

  return changes.changesTokenExpired
    ? firstPage()
    : {
        workouts: changes.upsertionChanges.flatMap(({ record }) =>
          record.recordType === 'ExerciseSession' ? workoutOf(record) : []
        ),
        cursor: JSON.stringify({ changesToken: changes.nextChangesToken }),
        more: changes.hasMore
      };
}

export function readWorkouts(text: string | null): Promise<WorkoutPage> {
  if (!text) {
    return firstPage();
  }

  const cursor: Cursor = JSON.parse(text);

  return cursor.pageToken ? listed(cursor) : changed(cursor);
}
