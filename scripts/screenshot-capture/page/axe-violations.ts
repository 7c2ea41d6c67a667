import axe from 'axe-core';

/** These rules concern the structure of an HTML document, which a phone app does not have. */
const DOCUMENT_RULES = [
  // A phone's screen reader has no landmarks.
  'landmark-one-main',
  'region',
  // Native headers have no levels.
  'page-has-heading-one',
  // A phone scrolls by touch. The rule asks for a tabindex, for a keyboard.
  'scrollable-region-focusable',
];

export async function findAxeViolations(): Promise<string[]> {
  const { violations } = await axe.run(document.body, {
    rules: Object.fromEntries(DOCUMENT_RULES.map((id) => [id, { enabled: false }])),
    resultTypes: ['violations'],
    preload: false,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}
