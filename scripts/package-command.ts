import { execFileSync } from 'node:child_process';

/** Runs a command of an installed package without network access, and returns its stdout. */
export function runPackageCommand(commandArguments: readonly string[], directory: string): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}
