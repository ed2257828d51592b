import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative, resolve } from 'node:path';

export interface NativeProjects {
  /** By its path from the app's folder. */
  read(path: string): string;
  /** The React Native libraries that a build would compile. */
  linked(platform: 'ios' | 'android'): string[];
}

const APPS = ['apps/mobile', 'apps/watch'] as const;
const NOT_SOURCE = ['node_modules', 'dist', '.expo', 'ios', 'android'];

/** Prebuild rewrites package.json, so it gets a copy with the same layout. */
function copyApps(root: string): void {
  cpSync('package.json', join(root, 'package.json'));

  for (const app of APPS) {
    cpSync(app, join(root, app), {
      recursive: true,
      filter: path => !NOT_SOURCE.includes(relative(app, path))
    });
  }

  for (const modules of ['.', ...APPS].map(at => join(at, 'node_modules'))) {
    if (existsSync(modules)) {
      symlinkSync(resolve(modules), join(root, modules), 'junction');
    }
  }
}

/** Generates an app's native projects offline, in a folder that is removed afterwards. */
export function withNativeProjects(
  app: (typeof APPS)[number],
  settings: Record<string, string>,
  inspect: (projects: NativeProjects) => void
): void {
  const root = mkdtempSync(join(tmpdir(), 'ironcue-prebuild-'));
  const cwd = join(root, app);

  function run(tool: string, ...args: string[]): string {
    return execFileSync(resolve('node_modules/.bin', tool), args, {
      cwd,
      encoding: 'utf8',
      env: {
        ...process.env,
        ...settings,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1'
      }
    });
  }

  function linked(platform: string): string[] {
    const config = run(
      'expo-modules-autolinking',
      'react-native-config',
      '--platform',
      platform,
      '--json'
    );

    return Object.keys(JSON.parse(config).dependencies);
  }

  try {
    const template = resolve('node_modules/expo/template.tgz');

    copyApps(root);
    run('expo', 'prebuild', '--no-install', '--template', template);
    inspect({ read: path => readFileSync(join(cwd, path), 'utf8'), linked });
  } finally {
    rmSync(root, { recursive: true, force: true });
  }
}
