// Measures src/audio on speech from espeak-ng and flite. docs/audio.md describes the method.
import { reportContrast } from './audio-evaluation/contrast-report';
import { renderCorpus } from './audio-evaluation/corpus';
import { measurePair, type PairMeasurement } from './audio-evaluation/measurement';
import { reportNormalization } from './audio-evaluation/normalization-report';
import { reportTiming } from './audio-evaluation/timing-report';
import { EVALUATION_VOICES, type EvaluationVoice } from './audio-evaluation/voices';

async function measureVoice(voice: EvaluationVoice): Promise<PairMeasurement[]> {
  const pairs: PairMeasurement[] = [];
  for await (const pair of renderCorpus(voice)) {
    pairs.push(measurePair(voice, pair));
  }
  console.log(`Measured ${pairs.length} pairs: ${voice.engine} ${voice.name} (${voice.split})`);
  return pairs;
}

async function evaluateAudio(): Promise<void> {
  const pairs = (await Promise.all(EVALUATION_VOICES.map(measureVoice))).flat();
  const missedTargets = [...reportContrast(pairs), ...reportNormalization(pairs)];
  await reportTiming();
  if (missedTargets.length > 0) {
    console.error(`Missed targets: ${missedTargets.join(', ')}`);
    process.exitCode = 1;
  } else {
    console.log('\nAll accuracy targets are met.');
  }
}

void evaluateAudio();
