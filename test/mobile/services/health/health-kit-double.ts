// react-native-health's own patched JavaScript, over a double of its native module.
import { buildSync } from 'esbuild';
import { createRequire } from 'node:module';
import { runInThisContext } from 'node:vm';

const OWN = 'app.ironcue';
const HOUR_MS = 3_600_000;

export const iphone = fresh();

function fresh() {
  return {
    available: true,
    locked: false,
    denies: [] as string[],
    /** By access and type, as in "read Workout". */
    answers: new Map<string, boolean>(),
    workouts: [],
    samples: []
  };
}

export function resetIphone() {
  Object.assign(iphone, fresh());
}

/** In the phone's own zone, with no colon in the offset. */
function local(instant: string) {
  return new Date(Date.parse(instant) + HOUR_MS)
    .toISOString()
    .replace('Z', '+0100');
}

function visible(type, items, { startDate, endDate }) {
  if (iphone.locked) {
    throw new Error('Protected health data is inaccessible');
  }

  return items.filter(
    ({ sourceId, start }) =>
      (sourceId === OWN || iphone.answers.get(`read ${type}`)) &&
      (!startDate || (start >= startDate && start < endDate))
  );
}

function save(type, items, item) {
  if (!iphone.answers.get(`write ${type}`)) {
    throw new Error('Not authorized');
  }

  return items.push({ ...item, sourceId: OWN });
}

const methods = {
  isAvailable: () => iphone.available,
  initHealthKit({ permissions }) {
    for (const access of ['read', 'write']) {
      for (const key of permissions[access].map(type => `${access} ${type}`)) {
        // iOS asks once.
        if (!iphone.answers.has(key)) {
          iphone.answers.set(key, !iphone.denies.includes(key));
        }
      }
    }

    return true;
  },
  getAuthStatus({ permissions: { read, write } }) {
    // Even `read` tells only of writing, and the types pass through a set.
    const statuses = types =>
      [...types]
        .reverse()
        .map(type => iphone.answers.get(`write ${type}`))
        .map(answer => (answer === undefined ? 0 : 1 + Number(answer)));

    return { permissions: { read: statuses(read), write: statuses(write) } };
  },
  getAnchoredWorkouts({ anchor = '0', limit = Infinity, ...dates }) {
    const later = iphone.workouts.slice(Number(anchor));
    const page = visible('Workout', later, dates).slice(0, limit);
    const passed = iphone.workouts.indexOf(page.at(-1)) + 1;

    return {
      anchor: String(passed || iphone.workouts.length),
      data: page.map(workout => ({
        ...workout,
        start: local(workout.start),
        end: local(workout.end)
      }))
    };
  },
  getHeartRateSamples({ ascending, ...dates }) {
    const samples = visible('HeartRate', iphone.samples, dates).map(
      ({ start, ...sample }) => ({ ...sample, startDate: local(start) })
    );

    return ascending ? samples : samples.reverse();
  },
  saveWorkout: ({ type = 'AmericanFootball', startDate, endDate }) =>
    save('Workout', iphone.workouts, {
      activityName: type,
      start: startDate,
      end: endDate
    }),
  saveHeartRateSample: ({ value, date = new Date().toISOString() }) =>
    save('HeartRate', iphone.samples, { value, start: date })
};

function withCallback(method) {
  return (...args) => {
    const done = args.pop();

    Promise.resolve(args[0])
      .then(method)
      .then(
        result => done(null, result),
        ({ message }) => done({ message })
      );
  };
}

// On the New Architecture a module's methods are found only through its prototype.
const AppleHealthKit = Object.create(
  new Proxy(
    {},
    { get: (_, name) => methods[name] && withCallback(methods[name]) }
  )
);

/** Its index.js mixes both module systems, which only a bundler accepts. */
export function loadHealthKit() {
  const { outputFiles } = buildSync({
    entryPoints: [
      createRequire(import.meta.url).resolve('react-native-health')
    ],
    bundle: true,
    format: 'cjs',
    external: ['react-native'],
    logLevel: 'error',
    write: false
  });
  const library = { exports: {} };

  runInThisContext(`(module, require) => {${outputFiles[0].text}}`)(
    library,
    () => ({ NativeModules: { AppleHealthKit } })
  );

  return { default: library.exports };
}
