/** The layers of src/, from top to bottom. A layer imports only those below it. */
// prettier-ignore
const LAYERS = [
  'app', 'features', 'ui', 'i18n', 'round', 'speech', 'storage', 'services', 'content', 'audio',
  'domain',
];

const layerRules = LAYERS.slice(1).map((layer, index) => ({
  name: `${layer}-imports-downward`,
  from: { path: `^src/${layer}/` },
  to: { path: `^src/(app-root|(${LAYERS.slice(0, index + 1).join('|')})/)` },
}));

const rules = [
  ...layerRules,
  { name: 'no-cycle', from: {}, to: { circular: true } },
  {
    name: 'features-are-independent',
    from: { path: '^src/features/([^/]+)/' },
    to: { path: '^src/features/', pathNot: '^src/features/$1/' },
  },
  {
    name: 'only-entries-import-platform',
    from: { path: '^src/', pathNot: '^src/platform/' },
    to: { path: '^(src/platform|modules)/' },
  },
  {
    name: 'platform-imports-downward',
    from: { path: '^src/platform/' },
    to: { path: '^src/(app|features|ui|i18n|round|speech|storage)' },
  },
  {
    name: 'production-excludes-tooling',
    from: { path: '^(index\\.ts|src/|modules/)' },
    to: { path: '^(dev|test|scripts)/' },
  },
  {
    name: 'tooling-imports-only-fakes-from-tests',
    from: { path: '^(dev|scripts)/' },
    to: { path: '^test/', pathNot: '^test/(fakes|fixtures)/' },
  },
  {
    name: 'rules-are-pure',
    from: { path: '^src/(domain|audio|content)/' },
    to: { path: 'node_modules/(react|expo)' },
  },
];

module.exports = {
  forbidden: rules.map((rule) => ({ ...rule, severity: 'error' })),
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['react-native', 'import', 'require', 'default'],
    },
  },
};
