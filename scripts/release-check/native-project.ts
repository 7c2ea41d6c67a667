import { execFileSync } from 'node:child_process';
import { cpSync, readdirSync, readFileSync, symlinkSync } from 'node:fs';
import path from 'node:path';

const PREBUILD_INPUTS = ['app.json', 'package.json', 'index.ts', 'assets', 'modules', 'plugins'];

/** Runs a command of an installed package without network access, and returns its stdout. */
export function runPackageCommand(commandArguments: readonly string[], directory: string): string {
  return execFileSync('npx', ['--no', '--', ...commandArguments], {
    cwd: directory,
    encoding: 'utf8',
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

/** Generates android/ and ios/ in outputDirectory, because prebuild also edits package.json. */
export function generateNativeProject(repositoryRoot: string, outputDirectory: string): void {
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(repositoryRoot, input), path.join(outputDirectory, input), {
      recursive: true,
    });
  }
  symlinkSync(
    path.join(repositoryRoot, 'node_modules'),
    path.join(outputDirectory, 'node_modules'),
  );
  runPackageCommand(['expo', 'prebuild', '--no-install'], outputDirectory);
}

export function listFilePaths(directory: string): string[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}

export function readText(...pathSegments: string[]): string {
  return readFileSync(path.join(...pathSegments), 'utf8');
}
