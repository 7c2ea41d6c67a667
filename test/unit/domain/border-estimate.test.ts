import { rankBorders } from '../../../src/domain/border-estimate';
import { EMPTY_BORDER_PROGRESS, EMPTY_PROGRESS } from '../../../src/domain/progress';
import { BORDER_IDS, createAnswers, createInput, createVoice } from './study-plan-fixtures';

function rankBorderIds(answersByBorderId, overrides = {}) {
  const entries = Object.entries(answersByBorderId).map(([id, recentAnswers]) => [
    id,
    { ...EMPTY_BORDER_PROGRESS, recentAnswers },
  ]);
  const progress = { ...EMPTY_PROGRESS, borders: Object.fromEntries(entries) };
  return rankBorders(createInput({ progress, ...overrides })).map((border) => border.borderId);
}

describe('rankBorders', () => {
  it('ranks a border with one error above the language prior', () => {
    expect(rankBorderIds({ 'face-price': createAnswers(1, 1) })[0]).toBe('face-price');
  });

  it('ranks a typical border without errors below every unheard one', () => {
    expect(rankBorderIds({ 'kit-fleece': createAnswers(2, 0) }).at(-1)).toBe('kit-fleece');
  });

  it('ranks the border with more evidence first at equal accuracy', () => {
    const answers = { 'kit-fleece': createAnswers(1, 1), 'face-price': createAnswers(5, 5) };
    expect(rankBorderIds(answers)[0]).toBe('face-price');
  });

  it('omits a border without an eligible voice', () => {
    const voices = [createVoice('voice', { mergedBorderIds: ['kit-fleece'] })];
    expect(rankBorderIds({}, { voices })).not.toContain('kit-fleece');
  });

  it('omits a stored border that the catalog no longer has', () => {
    expect(rankBorderIds({ removed: createAnswers(0, 10) }).sort()).toEqual([...BORDER_IDS].sort());
  });
});
