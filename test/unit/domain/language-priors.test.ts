import { catalog } from '../../../src/content/catalog';
import { getTypicalWeakBorderIds } from '../../../src/domain/language-priors';

describe('getTypicalWeakBorderIds', () => {
  it.each(['de', 'de-AT', 'de_CH', 'DE-Latn-DE'])('reads the language subtag of %s', (tag) => {
    expect(getTypicalWeakBorderIds(tag)).toEqual(['dress-trap', 'strut-lot', 'thought-goat']);
  });

  it.each(['sw-KE', ''])('returns the default order for the unlisted tag "%s"', (tag) => {
    expect(getTypicalWeakBorderIds(tag)).toEqual(getTypicalWeakBorderIds('en'));
  });

  it.each(['en', 'es', 'pt', 'fr', 'de', 'it', 'ru', 'ar', 'fa', 'hi', 'ja', 'vi'])(
    'names only borders of the catalog for %s',
    (tag) => {
      expect(getTypicalWeakBorderIds(tag).filter((id) => !catalog.findBorder(id))).toEqual([]);
    },
  );
});
