import fc from 'fast-check';

/** `RUNS` and `SEED` make a longer or another run. */
export function runs(usual: number, variant = 0) {
  return {
    seed: Number(process.env.SEED ?? 11) + variant,
    numRuns: Number(process.env.RUNS ?? usual),
    endOnFailure: true
  };
}

/** JSON that `JSON.stringify` cannot make. `jsonOf` writes it out. */
const UNWRITABLE = {
  '<deep>': '['.repeat(7000) + ']'.repeat(7000),
  '<infinity>': '1e999',
  '<proto>': '{"__proto__":{"role":"trainer"}}'
};

export function jsonOf(value: unknown) {
  return JSON.stringify(value)?.replace(
    /"(<\w+>)"/g,
    (text, name) => UNWRITABLE[name] ?? text
  );
}

const AWKWARD_TEXT = [
  '',
  ' ',
  '\0',
  'a\ud800',
  '💪'.repeat(30),
  '__proto__',
  'constructor',
  "'; select pg_sleep(99); --",
  '%_\\',
  '{a,"b"}',
  'a\r\nBcc: b@example.com',
  'x'.repeat(100),
  'x'.repeat(3000),
  '-1',
  '1e3',
  '99999999999999999999',
  '00000000-0000-0000-0000-000000000000',
  '0000-01-01',
  '1900-01-01',
  '2999-12-31',
  '2026-02-30',
  '1900-01-01T00:00:00Z',
  '1900-01-01T00:00:00+23:59',
  '2999-12-31T23:59:59.9999Z',
  '9999-12-31T23:59:59-23:59',
  '+05:30',
  'Pacific/Kiritimati'
];

/** `undefined` leaves the field out. */
export const AWKWARD = [
  ...AWKWARD_TEXT,
  ...Object.keys(UNWRITABLE),
  undefined,
  null,
  true,
  false,
  0,
  -1,
  0.5,
  5e-324,
  999,
  2 ** 31 - 1,
  2 ** 31,
  2 ** 53 - 1,
  1e308,
  [],
  [null],
  {},
  { toString: null },
  { length: 2 ** 32 }
];

export const junkText = fc.oneof(
  fc.constantFrom(...AWKWARD_TEXT),
  fc.string({ unit: 'binary' })
);

export const junk = fc.oneof(
  { arbitrary: fc.constantFrom(...AWKWARD), weight: 3 },
  junkText,
  fc.jsonValue({ maxDepth: 2 })
);

/** The path to each part of a value, the whole included. */
export function pathsIn(value: unknown): string[][] {
  const parts = value && typeof value === 'object' ? Object.entries(value) : [];

  return [
    [],
    ...parts.flatMap(([key, part]) => pathsIn(part).map(path => [key, ...path]))
  ];
}

export function withPart(value, [key, ...rest]: string[], part: unknown) {
  return key === undefined
    ? part
    : Object.assign(Array.isArray(value) ? [...value] : { ...value }, {
        [key]: withPart(value?.[key], rest, part)
      });
}

/** A good value with junk in one or two places. */
export function mutated(value: unknown) {
  return fc
    .array(fc.tuple(fc.constantFrom(...pathsIn(value)), junk), {
      minLength: 1,
      maxLength: 2
    })
    .map(edits =>
      edits.reduce(
        (edited, [path, part]) => withPart(edited, path, part),
        value
      )
    );
}
