import { catalog } from '../../../src/content/catalog';
import { getCorePairs } from '../../../src/domain/pair-selection';
import { applyTrainingVisit, EMPTY_PROGRESS } from '../../../src/domain/progress';
import { planNextStep } from '../../../src/domain/study-plan';
import {
  addDays,
  createAnswers,
  createGreenProgress,
  createInput,
  createRoundStep,
  createVoice,
  createVoiceForBorders,
  NOW,
  playRound,
} from './study-plan-fixtures';

const BORDER_ID = 'kit-fleece';
const AB_REQUEST = { mode: 'AB', borderIds: [BORDER_ID] };
const AMBER = { recentAnswers: createAnswers(26, 14) };
const AT_CHANCE = { recentAnswers: createAnswers(20, 20) };
const LATEST = { lastSequenceNumber: 100 };
const LEAST_RECENT = { lastSequenceNumber: 1 };

function planStep(overrides) {
  return planNextStep(createInput(overrides));
}

describe('planNextStep for a new learner', () => {
  it('starts with a mixed round of the borders typical for the language', () => {
    expect(planStep({ languageTag: 'ja-JP' })).toEqual({
      kind: 'round',
      reason: 'findWeakBorders',
      request: {
        mode: 'mixed',
        borderIds: ['strut-trap', 'strut-lot', 'trap-lot', 'nurse-start', 'thought-goat'],
      },
    });
  });

  it('moves on to other borders after a round without errors', () => {
    const { request } = planStep();
    const nextIds = planStep({ progress: playRound(EMPTY_PROGRESS, request, 10) }).request
      .borderIds;
    expect(nextIds.filter((id) => request.borderIds.includes(id))).toEqual([]);
  });

  it('asks again a border that had an error', () => {
    const { request } = planStep();
    const progress = playRound(EMPTY_PROGRESS, request, 9);
    expect(planStep({ progress }).request.borderIds).toContain(request.borderIds[4]);
  });

  it('plays a single-border round when only one border has a voice', () => {
    const voices = [createVoiceForBorders('voice', [BORDER_ID])];
    expect(planStep({ voices })).toEqual(createRoundStep('AB', BORDER_ID, 'firstScore'));
  });

  it.each([
    ['no voice exists', []],
    ['the only voice is disabled', [createVoice('voice', { isEnabled: false })]],
    ['the only voice was uninstalled', [createVoice('voice', { isAvailable: false })]],
  ])('returns null when %s', (_name, voices) => {
    expect(planStep({ voices })).toBeNull();
  });
});

describe('planNextStep with weak borders', () => {
  it('prefers a weak border to the green ones', () => {
    const progress = createGreenProgress({ [BORDER_ID]: { ...AMBER, lastSequenceNumber: 90 } });
    expect(planStep({ progress })).toEqual(createRoundStep('AB', BORDER_ID, 'weakBorder'));
  });

  it('prefers a weak border to those that turned green in a mixed round', () => {
    const justGreen = { ...LATEST, abxAnswerCount: 0 };
    const overrides = { [BORDER_ID]: AMBER, 'lot-goat': justGreen, 'face-price': justGreen };
    expect(planStep({ progress: createGreenProgress(overrides) }).reason).toBe('weakBorder');
  });

  it('does not repeat the border of the latest round', () => {
    const progress = createGreenProgress({ [BORDER_ID]: { ...AMBER, ...LATEST } });
    expect(planStep({ progress }).request.borderIds).not.toContain(BORDER_ID);
  });

  it('gives every fourth round to the border heard least recently', () => {
    const progress = createGreenProgress({ [BORDER_ID]: AMBER, 'lot-goat': LEAST_RECENT }, 103);
    expect(planStep({ progress }).request.borderIds[0]).toBe('lot-goat');
  });

  it('does not suggest Train after one round at chance', () => {
    const progress = playRound(EMPTY_PROGRESS, AB_REQUEST, 5);
    expect(planStep({ progress }).kind).toBe('round');
  });

  it('suggests Train after two rounds at chance', () => {
    const progress = playRound(playRound(EMPTY_PROGRESS, AB_REQUEST, 5), AB_REQUEST, 5);
    expect(planStep({ progress })).toEqual({ kind: 'train', borderId: BORDER_ID });
  });

  it('follows Train with a quiz on the same border', () => {
    const untrained = createGreenProgress({ [BORDER_ID]: { ...AT_CHANCE, ...LATEST } });
    const progress = applyTrainingVisit(untrained, BORDER_ID);
    expect(planStep({ progress })).toEqual(createRoundStep('AB', BORDER_ID, 'weakBorder'));
  });

  it.each([
    [11, 'round'],
    [12, 'train'],
  ])('plans, %i rounds after Train on a border still at chance, a %s step', (count, kind) => {
    const border = { ...AT_CHANCE, roundCountAtLastTraining: 100 - count };
    expect(planStep({ progress: createGreenProgress({ [BORDER_ID]: border }) }).kind).toBe(kind);
  });
});

describe('planNextStep with green borders', () => {
  const justPlayed = createGreenProgress({ [BORDER_ID]: LATEST });
  const twoVoices = [createVoice('first'), createVoice('second')];
  const justTurnedGreen = {
    ...createGreenProgress({ [BORDER_ID]: { ...LATEST, firstHearingCount: 0, abxAnswerCount: 0 } }),
    pairs: {},
  };

  it('suggests New words first', () => {
    expect(planStep({ progress: justTurnedGreen })).toEqual(
      createRoundStep('newWords', BORDER_ID, 'newWords'),
    );
  });

  it('suggests ABX after New words', () => {
    const progress = playRound(justTurnedGreen, { ...AB_REQUEST, mode: 'newWords' }, 10);
    expect(planStep({ progress })).toEqual(createRoundStep('ABX', BORDER_ID, 'abx'));
  });

  it('skips New words on a border without further pairs', () => {
    const coreCatalog = { ...catalog, getPairs: (id) => getCorePairs(catalog, id) };
    expect(planStep({ progress: justTurnedGreen, catalog: coreCatalog }).reason).toBe('abx');
  });

  it('does not suggest ABX while it is locked', () => {
    const border = { ...LATEST, isAbxUnlocked: false, abxAnswerCount: 0 };
    const progress = createGreenProgress({ [BORDER_ID]: border });
    expect(planStep({ progress }).reason).toBe('keepFresh');
  });

  it('suggests more voices when fewer than three are eligible', () => {
    expect(planStep({ progress: justPlayed, voices: twoVoices })).toEqual({ kind: 'voices' });
  });

  it('does not suggest more voices a second time', () => {
    const step = planStep({ progress: justPlayed, voices: twoVoices, hasTakenVoicesStep: true });
    expect(step.kind).toBe('round');
  });

  it('returns to New words while a border has unheard pairs', () => {
    const progress = { ...createGreenProgress({ [BORDER_ID]: LEAST_RECENT }), pairs: {} };
    expect(planStep({ progress })).toEqual(createRoundStep('newWords', BORDER_ID, 'newWords'));
  });

  it('falls back to a mixed round when nothing else is left', () => {
    expect(planStep({ progress: justPlayed })).toMatchObject({
      reason: 'keepFresh',
      request: { mode: 'mixed' },
    });
  });
});

describe('planNextStep over time', () => {
  it.each([
    [20, 'keepFresh'],
    [21, 'review'],
  ])('gives a border not heard for %i days the reason %s', (dayCount, reason) => {
    const border = { ...LEAST_RECENT, lastHeardAt: addDays(NOW, -dayCount).toISOString() };
    const step = planStep({ progress: createGreenProgress({ [BORDER_ID]: border }) });
    expect(step.reason).toBe(reason);
  });

  it('resumes with a review after a break of weeks', () => {
    const progress = playRound(EMPTY_PROGRESS, AB_REQUEST, 9);
    expect(planStep({ progress, now: addDays(NOW, 30) })).toEqual(
      createRoundStep('AB', BORDER_ID, 'review'),
    );
  });

  it('keeps a weak border ahead of a review between scheduled rotations', () => {
    const longAgo = { lastHeardAt: addDays(NOW, -30).toISOString() };
    const progress = createGreenProgress({
      [BORDER_ID]: AMBER,
      'lot-goat': { ...LEAST_RECENT, ...longAgo },
    });
    expect(planStep({ progress }).reason).toBe('weakBorder');
  });

  it('plans the same step when the clock was set backward', () => {
    const progress = createGreenProgress({ [BORDER_ID]: LEAST_RECENT });
    expect(planStep({ progress, now: addDays(NOW, -400) })).toEqual(planStep({ progress }));
  });
});
