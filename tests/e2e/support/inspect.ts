import axe from 'axe-core';
import type { Page } from '@playwright/test';

/** Waits until nothing is loading or fading, and the page has stopped changing. */
export function settle(page: Page) {
  return page.evaluate(async () => {
    let changedAt = performance.now();
    const observer = new MutationObserver(() => (changedAt = performance.now()));
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    const loading = () =>
      [...document.querySelectorAll('[aria-label="Loading"]')].some(
        (skeleton) =>
          skeleton.checkVisibility({ visibilityProperty: true }) &&
          skeleton.getBoundingClientRect().top < innerHeight,
      );
    const fading = () => document.getAnimations().some(({ playState }) => playState === 'running');
    do await new Promise(requestAnimationFrame);
    while (performance.now() - changedAt < 50 || loading() || fading());
    observer.disconnect();
  });
}

/** What axe finds against WCAG A and AA. */
export async function findViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  return page.evaluate(async () => {
    const { violations } = await window.axe.run({
      runOnly: ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'],
      resultTypes: ['violations'],
      selectors: false,
    });
    return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
  });
}

/** What sticks out sideways, controls that are cut or too small, and content with no room left. */
export function findLayoutFaults(page: Page) {
  return page.evaluate(() => {
    const CONTROL = 'button, input, textarea, [role=tab], [role=radio], [role=checkbox]';
    const LEAST_TARGET = 44;
    const LEAST_SCROLL_AREA = 140;
    const faults = new Set();
    const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document.body;
    const scrolls = (element, axis) => /auto|scroll/.test(getComputedStyle(element)[axis]);
    const inSideScroller = (element) =>
      element !== front && (scrolls(element, 'overflowX') || inSideScroller(element.parentElement));

    for (const element of front.querySelectorAll('*')) {
      if (!element.checkVisibility({ visibilityProperty: true })) continue;
      const isControl = element.matches(CONTROL);
      const isText = element.matches('[dir=auto]');
      const box = element.getBoundingClientRect();
      const name = (element.ariaLabel ?? element.textContent).slice(0, 40);
      const fault = (kind) => faults.add(`${kind}: ${name}`);

      if (scrolls(element, 'overflowY') && element.scrollHeight > element.clientHeight + 1) {
        if (!isControl && box.height < LEAST_SCROLL_AREA) fault('no room to scroll');
      }
      if (!isControl && !isText && element.role !== 'img') continue;
      if ((box.left < -1 || box.right > innerWidth + 1) && !inSideScroller(element)) {
        fault('off the side');
      }
      // A switch is also worked by its whole label, which is as tall as any target.
      const target = element.role === 'switch' ? element.parentElement.parentElement : element;
      const size = target.getBoundingClientRect();
      if (isControl && Math.min(size.width, size.height) < LEAST_TARGET) fault('small target');
      if (!isText || element.matches('input, textarea')) continue;

      const control = element.closest(CONTROL);
      const frame = (control ?? element.parentElement).getBoundingClientRect();
      if (box.left < frame.left - 1 || box.right > frame.right + 1) fault('out of its frame');
      const cut =
        element.scrollWidth > element.clientWidth + 1 ||
        element.scrollHeight > element.clientHeight + 4;
      if (control && cut) fault('label cut');
    }
    if (document.documentElement.scrollWidth > innerWidth) faults.add('the page scrolls sideways');
    return [...faults];
  });
}
