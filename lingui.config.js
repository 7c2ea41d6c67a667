const babelExtractor = require('@lingui/cli/api/extractors/babel').default;
const { formatter } = require('@lingui/format-po');

/** Extracts the mouth cues of borders.json. Each cue's English text is its message id. */
const cueExtractor = {
  match: (fileName) => fileName.endsWith('borders.json'),
  extract(fileName, code, onMessageExtracted) {
    for (const cue of JSON.parse(code).borders.flatMap((border) => [border.cueA, border.cueB])) {
      onMessageExtracted({
        id: cue,
        message: cue,
        comment: 'Mouth position for one English vowel.',
        origin: [fileName, 1],
      });
    }
  },
};

module.exports = {
  sourceLocale: 'en',
  // prettier-ignore
  locales: [
    'en', 'es', 'pt-BR', 'fr', 'de', 'it', 'ru', 'uk', 'pl', 'tr',
    'ar', 'fa', 'hi', 'bn', 'zh-Hans', 'ja', 'ko', 'vi', 'th', 'id',
  ],
  catalogs: [
    {
      path: '<rootDir>/src/i18n/locales/{locale}',
      include: ['<rootDir>/src'],
      exclude: ['<rootDir>/src/i18n/locales'],
    },
  ],
  extractors: [babelExtractor, cueExtractor],
  format: formatter({ lineNumbers: false }),
};
