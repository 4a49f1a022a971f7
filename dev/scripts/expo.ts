import { spawnSync } from 'node:child_process';
import path from 'node:path';

import { rootDirectory, workDirectory } from './backend';

export const previewDirectory = path.join(rootDirectory, 'dev/preview');
export const previewOutputDirectory = path.join(workDirectory, 'preview');
export const expoCli = require.resolve('expo/bin/cli');

/** Keeps Expo from contacting its services. */
export const expoEnvironment = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };

/** Runs an Expo command to its end, and prints its output only if it fails. */
export function runExpo(directory: string, args: string[], environment: Record<string, string> = {}): void {
  const result = spawnSync(process.execPath, [expoCli, ...args], {
    cwd: directory,
    env: { ...process.env, ...expoEnvironment, ...environment },
    encoding: 'utf8',
  });
  if (result.status !== 0)
    throw new Error(`expo ${args.join(' ')} failed:\n${result.stdout}${result.stderr}`);
}

/** Writes the preview's production build to `previewOutputDirectory`. */
export function exportPreview(): void {
  runExpo(previewDirectory, ['export', '--platform', 'web', '--output-dir', previewOutputDirectory]);
}
