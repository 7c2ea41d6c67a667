// Kills a process that writes rounds at random points, and checks its SQLite file after each kill.
import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { MAIN_DATABASE_NAME } from '../src/storage/database-files';
import { bundleChildScript } from './child-script';
import { findDamage } from './crash-test/verifier';

/** Each kill verifies its whole database, so several short histories keep the run fast. */
const DATABASE_COUNT = 20;
const KILLS_PER_DATABASE = 10;
/** A kill follows a random round by a random delay, so a slow disk does not reduce the coverage. */
const MAX_ROUNDS_BEFORE_KILL = 10;
const MAX_KILL_DELAY_MS = 40;

/** Returns the number of stored rounds that the writer last acknowledged. */
async function runWriterUntilKilled(bundlePath: string, directory: string): Promise<number> {
  const writer = spawn(process.execPath, [bundlePath], {
    cwd: directory,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const killLineCount = randomInt(MAX_ROUNDS_BEFORE_KILL) + 1;
  const lines: string[] = [];
  createInterface(writer.stdout).on('line', (line) => {
    lines.push(line);
    if (lines.length !== killLineCount) return;
    setTimeout(() => writer.kill('SIGKILL'), randomInt(MAX_KILL_DELAY_MS));
  });
  await once(writer, 'close');
  if (writer.signalCode !== 'SIGKILL') {
    throw new Error(`Writer exited before the kill: exitCode=${String(writer.exitCode)}`);
  }
  return Number(lines.at(-1));
}

async function runCrashTest(): Promise<void> {
  const bundlePath = await bundleChildScript('scripts/crash-test/writer.ts');

  let totalAcknowledgedCount = 0;
  let journalCount = 0;
  let damagedRoundCount = 0;
  for (let databaseIndex = 0; databaseIndex < DATABASE_COUNT; databaseIndex += 1) {
    const directory = mkdtempSync(join(tmpdir(), 'crash-test-'));
    let acknowledgedCount = 0;
    for (let killIndex = 0; killIndex < KILLS_PER_DATABASE; killIndex += 1) {
      acknowledgedCount = await runWriterUntilKilled(bundlePath, directory);
      if (existsSync(join(directory, `${MAIN_DATABASE_NAME}-journal`))) journalCount += 1;
      const { lostRoundCount, tornRoundCount } = await findDamage(directory, acknowledgedCount);
      damagedRoundCount += lostRoundCount + tornRoundCount;
    }
    totalAcknowledgedCount += acknowledgedCount;
    rmSync(directory, { recursive: true });
  }

  console.log(`Kills: ${DATABASE_COUNT * KILLS_PER_DATABASE}`);
  console.log(`Kills that left a rollback journal: ${journalCount}`);
  console.log(`Acknowledged rounds: ${totalAcknowledgedCount}`);
  console.log(`Acknowledged rounds lost or torn: ${damagedRoundCount}`);
  if (damagedRoundCount > 0 || totalAcknowledgedCount === 0) process.exitCode = 1;
}

void runCrashTest();
