import { groupBy, uniq, uniqBy } from 'es-toolkit';

import content from '../../../src/content/borders.json';
import { catalog } from '../../../src/content/catalog';
import { BORDER_GROUPS } from '../../../src/domain/border';
import { ACCENTS } from '../../../src/domain/voice';
import { LEXICAL_SETS } from './lexical-sets';

const sounds = catalog.borders.flatMap((border) => [border.sounds.A, border.sounds.B]);

describe('borders', () => {
  it('has 21 borders with unique ids', () => {
    expect(uniqBy(catalog.borders, (border) => border.id)).toHaveLength(21);
  });

  it('lists the five groups in map order', () => {
    expect(uniq(catalog.borders.map((border) => border.group))).toEqual(BORDER_GROUPS);
  });

  it('names each border by its two lexical sets', () => {
    const expectedIds = catalog.borders.map(({ sounds: { A, B } }) =>
      `${A.id}-${B.id}`.toLowerCase(),
    );

    expect(catalog.borders.map((border) => border.id)).toEqual(expectedIds);
  });

  it('has no minimal pairs on foot-goose and fire-power only', () => {
    const soundBorders = catalog.borders.filter((border) => !border.hasMinimalPairs);

    expect(soundBorders.map((border) => border.id)).toEqual(['foot-goose', 'fire-power']);
  });
});

describe('exclusions', () => {
  it('names only known accents', () => {
    const accents = uniq(content.borders.flatMap((record) => record.excludedAccents));

    expect(ACCENTS).toEqual(expect.arrayContaining(accents));
  });

  it.each([
    ['US', []],
    ['UK', ['thought-north']],
  ])('excludes %s voices from %j', (accent, expectedIds) => {
    const borders = catalog.borders.filter((border) => border.excludedAccents.includes(accent));

    expect(borders.map((border) => border.id)).toEqual(expectedIds);
  });

  it('excludes an unknown regional dialect from foot-strut and wherever "other" is excluded', () => {
    const expectedIds = catalog.borders
      .filter((border) => border.id === 'foot-strut' || border.excludedAccents.includes('other'))
      .map((border) => border.id);

    const borders = catalog.borders.filter((border) =>
      border.excludedLocales.includes('en-regional'),
    );

    expect(borders.map((border) => border.id)).toEqual(expectedIds);
  });
});

describe.each(Object.entries(groupBy(sounds, (sound) => sound.id)))('%s', (id, occurrences) => {
  it('has the same cue on every border', () => {
    expect(uniq(occurrences.map((sound) => sound.cue))).toHaveLength(1);
  });

  it('has the US symbol of its lexical set on every border', () => {
    expect(uniq(occurrences.map((sound) => sound.ipa.us))).toEqual([LEXICAL_SETS[id].usIpa]);
  });

  it('has the same UK symbol on every border', () => {
    expect(uniq(occurrences.map((sound) => sound.ipa.uk))).toHaveLength(1);
  });

  it('has a tongue path inside the vowel quadrilateral', () => {
    const coordinates = occurrences[0].tonguePath.flatMap(Object.values);

    expect(coordinates.filter((value) => value < 0 || value > 1)).toEqual([]);
  });
});
