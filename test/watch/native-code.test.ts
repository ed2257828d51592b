// No compiler for either language runs here, so this checks syntax and shapes, not types.
import { readCommands, readSnapshot } from '@ironcue/domain/watch/protocol';
import messages from '@test/watch/messages.json';
import { execFileSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import { Language, Parser } from 'web-tree-sitter';

const load = createRequire(import.meta.url);
const { resolve } = load;
const SOURCES = ['apps/watch/apple', 'apps/watch/modules'].flatMap(folder =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .filter(name => /\.(swift|kt)$/.test(name))
    .map(name => `${folder}/${name}`)
);
const SWIFT_TYPES = {
  String: value => typeof value === 'string',
  Bool: value => typeof value === 'boolean',
  Double: Number.isFinite,
  Int64: Number.isInteger,
  Int: value => value === (value | 0)
};

await Parser.init();

const [swift, kotlin] = [
  await Language.load(resolve('tree-sitter-wasms/out/tree-sitter-swift.wasm')),
  await Language.load(resolve('tree-sitter-wasms/out/tree-sitter-kotlin.wasm'))
];

function parse(path: string, extra = '') {
  return new Parser()
    .setLanguage(path.endsWith('.kt') ? kotlin : swift)
    .parse(readFileSync(path, 'utf8') + extra)!.rootNode;
}

const structs = Object.fromEntries(
  parse('apps/watch/apple/Messages.swift')
    .descendantsOfType('class_declaration')
    .map(struct => [
      struct.childForFieldName('name').text,
      Object.fromEntries(
        struct
          .descendantsOfType('property_declaration')
          .map(({ text }) => text.replace('let ', '').split(': '))
      )
    ])
);

/** The paths at which Swift's decoder would refuse the value or drop a field. */
function misfits(value, type = 'missing', path = type): string[] {
  if (type.endsWith('?')) {
    return value === null ? [] : misfits(value, type.slice(0, -1), path);
  }

  if (type.startsWith('[') && Array.isArray(value)) {
    return value.flatMap(item => misfits(item, type.slice(1, -1), path));
  }

  if (structs[type] && value) {
    return Object.keys({ ...structs[type], ...value }).flatMap(key =>
      misfits(value[key], structs[type][key], `${path}.${key}`)
    );
  }

  return SWIFT_TYPES[type]?.(value) ? [] : [path];
}

it.each(SOURCES)('parses %s', path => {
  expect(parse(path).hasError).toBe(false);
  expect(parse(path, ')').hasError).toBe(true);
});

it('adds the privacy link to Expo’s MainActivity once, beside no second override', async () => {
  const plugin = load('../../apps/mobile/plugins/with-health-rationale');
  const { mainActivity } = plugin({ scheme: 'ironcue' }).mods.android;
  const edited = async (contents: string) =>
    (await mainActivity({ mods: {}, modResults: { contents }, modRequest: {} }))
      .modResults.contents;
  const template = execFileSync('tar', [
    '-xzOf',
    resolve('expo/template.tgz'),
    'package/android/app/src/main/java/com/helloworld/MainActivity.kt'
  ]).toString();
  const activity = await edited(template);

  expect(activity).toContain('"ironcue://app/privacy"');
  expect(
    new Parser().setLanguage(kotlin).parse(activity).rootNode.hasError
  ).toBe(false);
  expect(await edited(activity)).toBe(activity);
  await expect(edited(`${template}fun onNewIntent() {}`)).rejects.toThrow(
    'no onNewIntent'
  );
});

it('reads the sample snapshots whole, in TypeScript and by the Swift model', () => {
  for (const snapshot of messages.Snapshot) {
    expect(readSnapshot(JSON.stringify(snapshot))).toEqual(snapshot);
    expect(misfits(snapshot, 'Snapshot')).toEqual([]);
  }

  expect(misfits({ bpm: 2 ** 31, zone: 2 }, 'Pulse')).toEqual([
    'Pulse.bpm',
    'Pulse.staleAtMs',
    'Pulse.zone'
  ]);
});

it('reads a command as Swift writes it, with nil fields left out', () => {
  const text = JSON.stringify(
    messages.SetDone,
    (_, value) => value ?? undefined
  );

  expect(misfits(messages.SetDone, '[SetDone]')).toEqual([]);
  expect(readCommands(text)).toEqual(messages.SetDone);
});
