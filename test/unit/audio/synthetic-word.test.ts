import { decodeWav } from '../../../src/audio/wav';
import { catalog } from '../../../src/content/catalog';
import { renderSyntheticWord } from '../../fakes/synthetic-word';
import { getClipDurationMs, isContrastAudible, prepareClip } from './test-clips';

const REQUEST = { text: 'ship', voiceId: 'en-us-x-tpf-local', speed: 1, pitch: 1 };

function renderClip(overrides) {
  return prepareClip(decodeWav(renderSyntheticWord({ ...REQUEST, ...overrides })));
}

describe('renderSyntheticWord', () => {
  it('is deterministic', () => {
    expect(renderSyntheticWord(REQUEST)).toEqual(renderSyntheticWord(REQUEST));
  });

  it('lasts 350 ms at speed 1', () => {
    expect(getClipDurationMs(decodeWav(renderSyntheticWord(REQUEST)))).toBe(350);
  });

  it.each([{ text: 'sheep' }, { voiceId: 'en-us-x-tpd-local' }, { speed: 0.95 }, { pitch: 1.05 }])(
    'renders other bytes for %j',
    (overrides) => {
      const bytes = renderSyntheticWord({ ...REQUEST, ...overrides });

      expect(bytes).not.toEqual(renderSyntheticWord(REQUEST));
    },
  );

  it.each([{}, { speed: 0.95 }, { pitch: 1.1 }])(
    'fails the contrast check against the same word with %j',
    (overrides) => {
      expect(isContrastAudible(renderClip({}), renderClip(overrides))).toBe(false);
    },
  );

  it('passes the contrast check on every pair of the catalog', () => {
    const rejectedPairs = catalog.borders
      .flatMap((border) => catalog.getPairs(border.id))
      .filter(
        ({ words }) =>
          !isContrastAudible(
            renderClip({ text: words.A.text }),
            renderClip({ text: words.B.text }),
          ),
      );

    expect(rejectedPairs.map((pair) => pair.id)).toEqual([]);
  });
});
