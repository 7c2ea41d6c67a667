// The entry of the script that runs in the page. scenario-page.ts bundles and injects it.
import { findAxeViolations } from './axe-violations';
import { installIdleTracker } from './idle-tracker';
import { findLayoutFaults } from './layout-faults';

const inspector = {
  waitUntilIdle: installIdleTracker(),
  findLayoutFaults,
  findAxeViolations,
  scrollContent,
};

declare global {
  var pageInspector: typeof inspector;
}

globalThis.pageInspector = inspector;

/** Returns false when nothing on the screen scrolls. */
function scrollContent(position: 'start' | 'end'): boolean {
  const scrollViews = [...document.querySelectorAll('div')].filter(
    (element) =>
      element.scrollHeight > element.clientHeight && getComputedStyle(element).overflowY === 'auto',
  );
  for (const view of scrollViews) view.scrollTop = position === 'end' ? view.scrollHeight : 0;
  return scrollViews.length > 0;
}
