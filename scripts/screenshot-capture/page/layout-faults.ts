import { intersectBoxes, listLines, listTextNodes, listWordLines } from './text-lines';
import type { TextLine } from './text-lines';

const TOLERANCE = 1;
const MIN_TARGET_SIZE = 48;
const CONTROL_SELECTOR =
  'button, input, [role=button], [role=radio], [role=switch], [role=tab], [role=slider]';
const TOAST_SELECTOR = '[data-testid=toastAnimatedContainer]';
// Chinese, Japanese and Thai break between any two characters or words without a space.
const UNBREAKABLE_WORD_PATTERN =
  /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Arabic}\p{sc=Devanagari}\p{sc=Bengali}]{2,}/gu;

/** Finds clipped, overlapping and split text, and touch targets that are too small. */
export function findLayoutFaults(): string[] {
  const root = document.querySelector('[aria-modal=true]') ?? document.body;
  const nodes = listTextNodes(root);
  const lines = nodes.flatMap(listWordLines);
  const faults = [
    ...lines.filter(isClipped).map(({ node }) => `clipped text: "${node.data}"`),
    ...findOverlaps(lines),
    ...nodes.flatMap(findSplitWords),
    ...findSmallTargets(root),
  ];
  return [...new Set(faults)];
}

/** Text is clipped when it leaves the screen, a clipping box, or the filled box that holds it. */
function isClipped({ element, box }: TextLine): boolean {
  let canScrollVertically = false;
  for (const ancestor of listAncestors(element)) {
    const style = getComputedStyle(ancestor);
    canScrollVertically ||= style.overflowY === 'auto';
    const isFilled = style.backgroundColor !== 'rgba(0, 0, 0, 0)' && style.display !== 'inline';
    if (!isFilled && style.overflowX === 'visible') continue;

    const bounds = ancestor.getBoundingClientRect();
    const horizontalExcess = Math.max(bounds.left - box.left, box.right - bounds.right);
    const verticalExcess = Math.max(bounds.top - box.top, box.bottom - bounds.bottom);
    if (horizontalExcess > TOLERANCE) return true;
    if (verticalExcess > TOLERANCE && !canScrollVertically) return true;
  }
  return false;
}

function findOverlaps(lines: readonly TextLine[]): string[] {
  // A toast covers the screen by design.
  const visibleLines = lines
    .filter(({ element }) => !element.closest(TOAST_SELECTOR))
    .map(({ node, element, box }) => {
      const scrollView = findScrollView(element);
      const visibleBox = scrollView ? intersectBoxes(box, scrollView.getBoundingClientRect()) : box;
      return { node, box, scrollView, visibleBox };
    });

  return visibleLines.flatMap((first, index) =>
    visibleLines
      .slice(index + 1)
      .filter((second) => {
        if (first.node === second.node) return false;
        const { left, right, top, bottom } =
          first.scrollView === second.scrollView
            ? intersectBoxes(first.box, second.box)
            : intersectBoxes(first.visibleBox, second.visibleBox);
        return right - left > TOLERANCE && bottom - top > TOLERANCE;
      })
      .map((second) => `overlapping text: "${first.node.data}" and "${second.node.data}"`),
  );
}

function findSplitWords(node: Text): string[] {
  return [...node.data.matchAll(UNBREAKABLE_WORD_PATTERN)]
    .filter(({ 0: word, index }) => {
      const lines = listLines(node, index, index + word.length);
      return new Set(lines.map(({ box }) => Math.round(box.top))).size > 1;
    })
    .map(([word]) => `word split across lines: "${word}"`);
}

function findSmallTargets(root: Element): string[] {
  return [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter((control) => control.checkVisibility())
    .flatMap((control) => {
      const { width, height } = control.getBoundingClientRect();
      if (Math.round(Math.min(width, height)) >= MIN_TARGET_SIZE) return [];
      const label = control.getAttribute('aria-label') ?? control.textContent;
      return [`small touch target: "${label}", width=${width}, height=${height}`];
    });
}

function findScrollView(element: Element): Element | undefined {
  return listAncestors(element).find((ancestor) => getComputedStyle(ancestor).overflowY === 'auto');
}

/** Starts with element itself. */
function listAncestors(element: Element | null): Element[] {
  return element && element !== document.documentElement
    ? [element, ...listAncestors(element.parentElement)]
    : [];
}
