// A font's line box can be much taller than its letters, so the checks use this height, in em.
const LETTER_HEIGHT_RATIO = 0.7;

interface Box {
  readonly left: number;
  readonly right: number;
  readonly top: number;
  readonly bottom: number;
}

export interface TextLine {
  readonly node: Text;
  readonly element: Element;
  readonly box: Box;
}

export function listTextNodes(root: Element): Text[] {
  const nodes: Text[] = [];
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) nodes.push(walker.currentNode as Text);
  return nodes.filter(
    (node) => node.data.trim() && node.parentElement?.checkVisibility({ opacityProperty: true }),
  );
}

/** Returns one box for each line that the characters from startIndex to endIndex occupy. */
export function listLines(node: Text, startIndex: number, endIndex: number): TextLine[] {
  const element = node.parentElement;
  if (!element) return [];
  const range = document.createRange();
  range.setStart(node, startIndex);
  range.setEnd(node, endIndex);
  const halfHeight = (parseFloat(getComputedStyle(element).fontSize) * LETTER_HEIGHT_RATIO) / 2;
  return [...range.getClientRects()].map(({ left, right, top, bottom }) => {
    const middle = (top + bottom) / 2;
    return {
      node,
      element,
      box: { left, right, top: middle - halfHeight, bottom: middle + halfHeight },
    };
  });
}

/** Returns the boxes of the words of node. A space at the end of a line may overflow. */
export function listWordLines(node: Text): TextLine[] {
  return [...node.data.matchAll(/\S+/g)].flatMap(({ 0: word, index }) =>
    listLines(node, index, index + word.length),
  );
}

export function intersectBoxes(first: Box, second: Box): Box {
  return {
    left: Math.max(first.left, second.left),
    right: Math.min(first.right, second.right),
    top: Math.max(first.top, second.top),
    bottom: Math.min(first.bottom, second.bottom),
  };
}
