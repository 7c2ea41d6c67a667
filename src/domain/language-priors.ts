const DEFAULT_BORDER_IDS = ['kit-fleece', 'dress-trap', 'foot-goose', 'strut-lot', 'strut-trap'];

/** Partly from published perception studies and partly model-labelled. Hardest border first. */
const LANGUAGE_PRIORS = [
  {
    languages: ['es'],
    borderIds: ['kit-fleece', 'strut-trap', 'strut-lot', 'trap-lot', 'foot-goose'],
  },
  {
    languages: ['pt', 'zh', 'ko', 'tr'],
    borderIds: ['dress-trap', 'kit-fleece', 'foot-goose', 'strut-lot'],
  },
  {
    languages: ['fr'],
    borderIds: ['kit-fleece', 'strut-trap', 'foot-goose', 'thought-goat', 'strut-nurse'],
  },
  { languages: ['de'], borderIds: ['dress-trap', 'strut-lot', 'thought-goat'] },
  {
    languages: ['it', 'pl'],
    borderIds: ['kit-fleece', 'strut-trap', 'dress-trap', 'strut-lot', 'foot-goose'],
  },
  {
    languages: ['ru', 'uk'],
    borderIds: ['kit-fleece', 'dress-trap', 'foot-goose', 'strut-lot', 'nurse-north'],
  },
  {
    languages: ['ar'],
    borderIds: ['kit-dress', 'foot-strut', 'lot-goat', 'thought-goat', 'dress-face'],
  },
  { languages: ['fa'], borderIds: ['kit-fleece', 'foot-goose', 'strut-lot', 'thought-goat'] },
  {
    languages: ['hi', 'bn'],
    borderIds: ['dress-trap', 'dress-face', 'thought-goat', 'strut-nurse'],
  },
  {
    languages: ['ja'],
    borderIds: ['strut-trap', 'strut-lot', 'trap-lot', 'nurse-start', 'thought-goat'],
  },
  {
    // Android can report Indonesian under its legacy code "in".
    languages: ['vi', 'th', 'id', 'in'],
    borderIds: ['dress-trap', 'kit-fleece', 'foot-goose', 'dress-face', 'strut-lot'],
  },
];

/** Returns the borders that speakers of languageTag (BCP 47) typically confuse, hardest first. */
export function getTypicalWeakBorderIds(languageTag: string): readonly string[] {
  const [language = ''] = languageTag.toLowerCase().split(/[-_]/);
  const prior = LANGUAGE_PRIORS.find(({ languages }) => languages.includes(language));
  return prior?.borderIds ?? DEFAULT_BORDER_IDS;
}
