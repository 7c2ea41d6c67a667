import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { planNextStep } from '../src/domain/study-plan';
import { generateLearners } from './learner-simulation/learner';
import type { LearnerProfile } from './learner-simulation/learner';
import { measurePolicy } from './learner-simulation/metrics';
import type { Metrics } from './learner-simulation/metrics';
import { planMapOrderStep } from './learner-simulation/study-run';

const OUTPUT_PATH = path.join(__dirname, '..', 'build', 'simulation.json');
const LEARNER_COUNT = 1000;
/** Tune the planner on other seeds, so that the reported figures stay out of sample. */
const SEED = 1;
const TARGETS = [
  ['weakBorderPrecision', 0.87],
  ['weakBorderTrialRatio', 0.55],
] as const;

const REFERENCE_PROFILE: LearnerProfile = { weakBorderCount: 5, learningRate: 0 };
/** These have no target. They show a planner that serves only the reference profile. */
const OTHER_PROFILES: readonly LearnerProfile[] = [
  { weakBorderCount: 0, learningRate: 0 },
  { weakBorderCount: 12, learningRate: 0 },
  { weakBorderCount: 21, learningRate: 0 },
  { weakBorderCount: 5, learningRate: 0.005 },
];

interface ProfileReport extends LearnerProfile, Metrics {
  readonly mapOrder: Metrics;
}

function measureProfile(profile: LearnerProfile): ProfileReport {
  const learners = generateLearners(profile, LEARNER_COUNT, SEED);
  return {
    ...profile,
    ...measurePolicy(learners, planNextStep),
    mapOrder: measurePolicy(learners, planMapOrderStep),
  };
}

function formatRow(metrics: Metrics): Record<string, number> {
  return {
    precision: Number(metrics.weakBorderPrecision.toFixed(3)),
    'trial ratio': Number(metrics.weakBorderTrialRatio.toFixed(3)),
    'weak scored': Number(metrics.scoredWeakBorderCount.toFixed(1)),
    heard: Number(metrics.heardBorderCount.toFixed(1)),
    'first score by': metrics.maxFirstScoreRound,
  };
}

function printTable(reports: readonly ProfileReport[]): void {
  const rows = reports.flatMap((report) => {
    const label = `${report.weakBorderCount} weak${report.learningRate > 0 ? ', improving' : ''}`;
    return [
      [`${label}: planner`, formatRow(report)],
      [`${label}: map order`, formatRow(report.mapOrder)],
    ] as const;
  });
  console.table(Object.fromEntries(rows));
}

const reference = measureProfile(REFERENCE_PROFILE);
const otherProfiles = OTHER_PROFILES.map(measureProfile);
printTable([reference, ...otherProfiles]);

const output = { learnerCount: LEARNER_COUNT, seed: SEED, ...reference, otherProfiles };
mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
writeFileSync(OUTPUT_PATH, `${JSON.stringify(output, null, 2)}\n`);

for (const [key, target] of TARGETS) {
  const isMet = reference[key] >= target;
  console.log(`${key}=${reference[key].toFixed(3)}, target=${target}: ${isMet ? 'met' : 'MISSED'}`);
  if (!isMet) process.exitCode = 1;
}
