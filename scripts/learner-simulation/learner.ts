import { catalog } from '../../src/content/catalog';
import { createSeededRandom, drawItem, drawSeed, shuffleItems } from '../../src/domain/random';
import type { RandomSource } from '../../src/domain/random';

const WEAK_ACCURACY_RANGE = [0.5, 0.65] as const;
const STRONG_ACCURACY_RANGE = [0.88, 0.99] as const;
const MAX_LEARNED_ACCURACY = 0.95;
/** One tag for each distinct language prior, and "en" for the default. */
const LANGUAGE_TAGS = ['es', 'pt', 'fr', 'de', 'it', 'ru', 'ar', 'fa', 'hi', 'ja', 'vi', 'en'];

export interface LearnerProfile {
  readonly weakBorderCount: number;
  /** The accuracy that each trial adds to a weak border. */
  readonly learningRate: number;
}

export interface Learner {
  /** Seeds the learner's answers and pair selection. */
  readonly seed: number;
  readonly languageTag: string;
  readonly learningRate: number;
  readonly weakBorderIds: ReadonlySet<string>;
  readonly initialAccuracies: ReadonlyMap<string, number>;
}

/** Draws each learner's weak borders uniformly, independently of the language. */
export function generateLearners(profile: LearnerProfile, count: number, seed: number): Learner[] {
  const random = createSeededRandom(seed);
  const borderIds = catalog.borders.map((border) => border.id);
  return Array.from({ length: count }, () => {
    const weakBorderIds = new Set(
      shuffleItems(borderIds, random).slice(0, profile.weakBorderCount),
    );
    const drawAccuracy = (borderId: string): number =>
      drawUniform(
        weakBorderIds.has(borderId) ? WEAK_ACCURACY_RANGE : STRONG_ACCURACY_RANGE,
        random,
      );
    return {
      seed: drawSeed(random),
      languageTag: drawItem(LANGUAGE_TAGS, random),
      learningRate: profile.learningRate,
      weakBorderIds,
      initialAccuracies: new Map(borderIds.map((id) => [id, drawAccuracy(id)])),
    };
  });
}

/** Returns the probability of a correct answer after trialCount trials on borderId. */
export function computeAccuracy(learner: Learner, borderId: string, trialCount: number): number {
  const accuracy = learner.initialAccuracies.get(borderId);
  if (accuracy === undefined) throw new Error(`Learner has no accuracy: borderId=${borderId}`);
  if (!learner.weakBorderIds.has(borderId)) return accuracy;
  return Math.min(accuracy + learner.learningRate * trialCount, MAX_LEARNED_ACCURACY);
}

function drawUniform([min, max]: readonly [number, number], random: RandomSource): number {
  return min + (max - min) * random();
}
