import { execFileSync } from 'node:child_process';
import { mkdtempSync, realpathSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const REPOSITORY_ROOT = path.dirname(__dirname);

/** Runs an installed package's executable without network access, and returns its stdout. */
export function runPackageCommand(
  name: string,
  commandArguments: string[],
  workingDirectory: string,
  environment: Record<string, string> = {},
): string {
  return execFileSync(path.join(REPOSITORY_ROOT, 'node_modules/.bin', name), commandArguments, {
    cwd: workingDirectory,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
  });
}

/** Returns an empty directory that is deleted when the process exits. */
export function createTemporaryDirectory(): string {
  const directory = realpathSync(mkdtempSync(path.join(tmpdir(), 'clearing-')));
  process.on('exit', () => rmSync(directory, { recursive: true, force: true }));
  return directory;
}
