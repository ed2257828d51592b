// react-native-health-connect as its source behaves, over Health Connect in memory.
export * from 'react-native-health-connect/src/constants';

const PAGE = 2;

export const android = fresh();

function fresh() {
  return {
    status: 3,
    initialised: false,
    denies: [] as string[],
    asked: [],
    granted: [],
    quota: Infinity,
    tokensExpired: false,
    records: [],
    changes: []
  };
}

export function resetAndroid() {
  Object.assign(android, fresh());
}

function refuse(code: string, message: string): never {
  throw Object.assign(new Error(message), { code });
}

function needClient() {
  if (!android.initialised) {
    refuse('CLIENT_NOT_INITIALIZED', 'The client is not initialized');
  }
}

function need(access: string, type: string) {
  needClient();

  if (android.quota-- <= 0) {
    refuse('UNKNOWN_ERROR', 'API call quota exceeded');
  }

  if (
    !android.granted.some(
      ({ accessType, recordType }) =>
        accessType === access && recordType === type
    )
  ) {
    refuse('PERMISSION_ERROR', `No permission to ${access} ${type}`);
  }
}

export function hold(record) {
  android.records.push(record);
  android.changes.push(record);
}

function find(type: string, clientId: string) {
  return android.records.find(
    ({ recordType, metadata }) =>
      recordType === type && metadata.clientRecordId === clientId
  );
}

export const getSdkStatus = async () => android.status;

export async function initialize() {
  if (android.status !== 3) {
    refuse('SERVICE_UNAVAILABLE', 'Service not available');
  }

  return (android.initialised = true);
}

export async function requestPermission(permissions) {
  needClient();
  android.asked.push(...permissions);
  android.granted.push(
    ...permissions.filter(
      ({ recordType }) =>
        ![...android.denies, 'ReadHealthDataHistory'].includes(recordType)
    )
  );

  return android.granted;
}

export async function getGrantedPermissions() {
  needClient();

  return android.granted;
}

async function insert(record) {
  const { recordType, startTime, endTime, metadata, samples } = record;
  const held = find(recordType, metadata.clientRecordId);

  need('write', recordType);

  if (
    startTime >= endTime ||
    samples?.length === 0 ||
    samples?.some(({ time }) => time < startTime || time > endTime)
  ) {
    refuse('ARGUMENT_VALIDATION_ERROR', 'Bad times');
  }

  if (
    !held ||
    metadata.clientRecordVersion > held.metadata.clientRecordVersion
  ) {
    android.records = android.records.filter(other => other !== held);
    hold({ ...record, metadata: { ...metadata, dataOrigin: 'app.ironcue' } });
  }
}

export function insertRecords(records) {
  if (new Set(records.map(({ recordType }) => recordType)).size !== 1) {
    throw new Error('All records must have the same type');
  }

  return Promise.all(records.map(insert));
}

export async function deleteRecordsByUuids(type, _ids, [clientId]) {
  need('write', type);

  const held =
    find(type, clientId) ??
    refuse('UNDERLYING_ERROR', 'Request contains invalid UID.');

  android.records = android.records.filter(other => other !== held);
}

export async function readRecords(type, { pageToken = '0' }) {
  need('read', type);

  const all = android.records.filter(({ recordType }) => recordType === type);
  const next = Number(pageToken) + PAGE;

  return {
    records: all
      .slice(next - PAGE, next)
      .map(({ recordType: _, ...record }) => ({
        title: null,
        notes: null,
        startZoneOffset: null,
        ...record
      })),
    pageToken: next < all.length ? String(next) : null
  };
}

export async function getChanges({ changesToken }) {
  need('read', 'ExerciseSession');

  const all = android.changes.filter(
    ({ recordType }) => recordType === 'ExerciseSession'
  );
  const from = Number(changesToken ?? all.length);
  const expired = changesToken !== undefined && android.tokensExpired;
  const page = expired ? [] : all.slice(from, from + PAGE);

  return {
    upsertionChanges: page.map(record => ({ record })),
    deletionChanges: [],
    nextChangesToken: String(from + page.length),
    hasMore: !expired && from + PAGE < all.length,
    changesTokenExpired: expired
  };
}

export async function aggregateRecord({ recordType, timeRangeFilter: range }) {
  need('read', recordType);

  const bpm = android.records
    .flatMap(({ samples = [] }) => samples)
    .filter(({ time }) => time >= range.startTime && time < range.endTime)
    .map(({ beatsPerMinute }) => beatsPerMinute);

  return {
    BPM_AVG: bpm.reduce((sum, each) => sum + each / bpm.length, 0),
    BPM_MAX: Math.max(0, ...bpm)
  };
}
