import axe from 'axe-core';

import { listTextNodes } from './text-lines';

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

const LABEL_RULE = 'label-content-name-mismatch';
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

export async function findAxeViolations(): Promise<string[]> {
  const { violations } = await axe.run(document.body, {
    rules: Object.fromEntries(DOCUMENT_RULES.map((id) => [id, { enabled: false }])),
    resultTypes: ['violations'],
    preload: false,
    elementRef: true,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes
      .filter(({ element }) => id !== LABEL_RULE || !element || !hasEachWordInLabel(element))
      .map(({ html }) => `axe ${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
  );
}

/**
 * LABEL_RULE requires a control's label to repeat its visible text verbatim. A screen reader cannot
 * pronounce IPA, which is set in Charis SIL, and says "7 of 10" for "7/10". A control that fails
 * the rule therefore passes when its label has each word and number of its interface text.
 */
function hasEachWordInLabel(control: HTMLElement): boolean {
  const label = control.getAttribute('aria-label') ?? '';
  return listTextNodes(control)
    .filter(({ parentElement }) => parentElement && !isSerif(parentElement))
    .flatMap((node) => node.data.match(WORD_PATTERN) ?? [])
    .every((word) => label.includes(word));
}

function isSerif(element: Element): boolean {
  return getComputedStyle(element).fontFamily.includes('CharisSIL');
}
