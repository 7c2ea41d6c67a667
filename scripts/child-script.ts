import { execFileSync } from 'node:child_process';
import { basename, resolve } from 'node:path';

import { build } from 'esbuild';

/** Inside the project, so that a bundle resolves better-sqlite3. */
const BUNDLE_DIRECTORY = 'build/child-scripts';

/** Returns the path of a bundle that plain node runs, so that the child does not load tsx. */
export async function bundleChildScript(entryPath: string): Promise<string> {
  const bundlePath = resolve(BUNDLE_DIRECTORY, `${basename(entryPath, '.ts')}.cjs`);
  await build({
    entryPoints: [entryPath],
    outfile: bundlePath,
    bundle: true,
    platform: 'node',
    external: ['better-sqlite3'],
  });
  return bundlePath;
}

/** Runs a bundle in a new process without a JIT, as on Hermes, and parses its stdout as JSON. */
export function runJitless(bundlePath: string, scriptArguments: readonly string[]): unknown {
  const output = execFileSync(process.execPath, ['--jitless', bundlePath, ...scriptArguments], {
    encoding: 'utf8',
    stdio: 'pipe',
  });
  return JSON.parse(output);
}
