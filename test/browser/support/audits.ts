import { AxeBuilder } from "@axe-core/playwright";

const MIN_TOUCH_TARGET_PX = 44;
/** Headless Chromium can starve `requestIdleCallback` while the main thread is idle. */
const IDLE_TIMEOUT_MS = 1000;
/** Longer than the 50 ms interval between FlatList's render batches. */
const DOM_STABLE_MS = 200;

/** Resolves after `DOM_STABLE_MS` without an element being added or removed. */
function waitForStableDom(page) {
  return page.evaluate(
    (stableMs) =>
      new Promise((resolve) => {
        let timer = setTimeout(resolve, stableMs);
        new MutationObserver(() => {
          clearTimeout(timer);
          timer = setTimeout(resolve, stableMs);
        }).observe(document.body, { subtree: true, childList: true });
      }),
    DOM_STABLE_MS,
  );
}

/** Waits for the screen title, the fonts and React's deferred rendering. */
export async function waitForRender(page) {
  await page.getByRole("heading", { level: 1 }).waitFor();
  await page.evaluate(async (timeout) => {
    await document.fonts.ready;
    await new Promise((resolve) => requestIdleCallback(resolve, { timeout }));
  }, IDLE_TIMEOUT_MS);
  await waitForStableDom(page);
}

export async function findAxeViolations(page) {
  // Legacy mode skips the extra page that axe opens to merge results from iframes.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

/** Returns the words that overflow a container that neither scrolls nor shows an ellipsis. */
export function findClippedWords(page) {
  return page.evaluate(() => {
    const clippedWords = [];
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      if (!node.parentElement.checkVisibility({ opacityProperty: true })) continue;
      let container = node.parentElement;
      while (getComputedStyle(container).overflowX === "visible") {
        container = container.parentElement;
      }
      const { overflowX, textOverflow } = getComputedStyle(container);
      if (overflowX === "auto" || textOverflow === "ellipsis") continue;

      const bounds = container.getBoundingClientRect();
      for (const match of node.data.matchAll(/\S+/g)) {
        const [word] = match;
        const range = new Range();
        range.setStart(node, match.index);
        range.setEnd(node, match.index + word.length);
        const { left, right } = range.getBoundingClientRect();
        if (left < bounds.left || right > bounds.right) clippedWords.push(word);
      }
    }
    return clippedWords;
  });
}

/** Queries and measures in one task, because an element that unmounts in between has size 0. */
export function findUndersizedControls(page) {
  return page.evaluate((minSize) => {
    const selector = "button, a, input, [role=radio], [role=checkbox], [role=switch], [role=tab]";
    return [...document.querySelectorAll(selector)]
      .filter((control) => control.checkVisibility())
      .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
      .map((control) => control.outerHTML);
  }, MIN_TOUCH_TARGET_PX);
}
