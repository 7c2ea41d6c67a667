import { catalog } from '../content/catalog';
import { getOppositeSide } from '../domain/border';
import type { Side } from '../domain/border';
import type { Trial } from '../domain/round';
import { getChoiceOrder, getChoiceWord, getTargetText } from '../domain/trial-words';
import type { PlaylistItem } from '../speech/word-player';

/** A reference is named by its position, so the key never reveals a side. */
export type StimulusKey = 'firstReference' | 'secondReference' | 'target';

/** Returns the question: in ABX both references, and then the target. */
export function createQuestionPlaylist(trial: Trial, speed: number): PlaylistItem[] {
  const source = trial.isLiveSpeech ? 'live' : 'clip';
  const { voiceId, pitch, referenceVoiceId, referencePitch } = trial;
  const target: PlaylistItem = {
    key: 'target',
    utterance: { text: getTargetText(trial), voiceId, speed, pitch },
    source,
  };
  if (referenceVoiceId === null || referencePitch === null) return [target];

  const createReference = (key: StimulusKey, side: Side): PlaylistItem => {
    const { text } = getChoiceWord(trial, side, catalog);
    const utterance = { text, voiceId: referenceVoiceId, speed, pitch: referencePitch };
    return { key, utterance, source };
  };
  const [firstSide, secondSide] = getChoiceOrder(trial);
  return [
    createReference('firstReference', firstSide),
    createReference('secondReference', secondSide),
    target,
  ];
}

/** Returns the target, the chosen word and the target again, for a wrongly answered trial. */
export function createComparisonPlaylist(trial: Trial, speed: number): PlaylistItem[] {
  const createItem = (side: Side, text: string): PlaylistItem => ({
    key: getComparisonKey(trial, side),
    utterance: { text, voiceId: trial.voiceId, speed, pitch: trial.pitch },
    ...(trial.isLiveSpeech && { source: 'live' }),
  });
  const chosenSide = getOppositeSide(trial.target);
  return [
    createItem(trial.target, getTargetText(trial)),
    createItem(chosenSide, getChoiceWord(trial, chosenSide, catalog).text),
    createItem(trial.target, getTargetText(trial)),
  ];
}

export function getComparisonKey(trial: Trial, side: Side): string {
  return `${trial.id}:${side}`;
}
