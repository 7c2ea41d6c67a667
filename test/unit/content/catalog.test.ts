import content from '../../../src/content/borders.json';
import { catalog } from '../../../src/content/catalog';

describe('catalog', () => {
  it('sorts borders by displayOrder', () => {
    const displayOrders = catalog.borders.map((border) => border.displayOrder);

    expect(displayOrders).toEqual([...content.borders.keys()]);
  });

  it('maps the US and UK symbols of a sound', () => {
    expect(catalog.getBorder('lot-goat').sounds.B.ipa).toEqual({ us: 'oʊ', uk: 'əʊ' });
  });

  it('maps a pair record to the domain type', () => {
    expect(catalog.findPair('strut-nurse:shut-shirt')).toEqual({
      id: 'strut-nurse:shut-shirt',
      borderId: 'strut-nurse',
      isCore: true,
      words: {
        A: { text: 'shut', ipa: { us: 'ʃʌt', uk: 'ʃʌt' }, vowelRange: [2, 3] },
        B: { text: 'shirt', ipa: { us: 'ʃɝːt', uk: 'ʃɜːt' }, vowelRange: [2, 4] },
      },
    });
  });

  it('finds every pair record by its id', () => {
    const missingRecords = content.wordPairs.filter((record) => !catalog.findPair(record.id));

    expect(missingRecords).toEqual([]);
  });

  it('returns the same array from repeated getPairs calls', () => {
    expect(catalog.getPairs('kit-fleece')).toBe(catalog.getPairs('kit-fleece'));
  });

  it('throws from getBorder for an unknown borderId', () => {
    expect(() => catalog.getBorder('removed')).toThrow('borderId=removed');
  });

  it('returns undefined from findBorder for an unknown borderId', () => {
    expect(catalog.findBorder('removed')).toBeUndefined();
  });

  it.each(['kit-fleece:removed-pair', 'removed:ship-sheep', ''])(
    'returns undefined from findPair for the unknown pairId "%s"',
    (pairId) => {
      expect(catalog.findPair(pairId)).toBeUndefined();
    },
  );
});
