import { AxeBuilder } from "@axe-core/playwright";
import type { Page } from "@playwright/test";

const MIN_TOUCH_TARGET = 44;

/** A switch is absent because the platform, not the app, decides its size. */
const CONTROL_SELECTOR = [
  ...["button", "checkbox", "link", "radio", "slider", "tab"].map((role) => `[role=${role}]`),
  "input:not([role=switch])",
  "textarea",
].join();

/** react-native-web gives every outermost `Text` a `dir` attribute. */
const TEXT_SELECTOR = "[dir]";

/** Measures the elements that match `selector` and are exposed to screen readers. */
function measureElements(page: Page, selector: string) {
  return page
    .locator(selector)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) => {
      const hasHorizontalScroller = (element: HTMLElement | null): boolean =>
        element !== null &&
        (["auto", "scroll"].includes(getComputedStyle(element).overflowX) ||
          hasHorizontalScroller(element.parentElement));

      return elements
        .filter((element) => !element.closest("[aria-hidden=true]"))
        .map((element) => {
          const { left, right } = element.getBoundingClientRect();
          return {
            name: (element.ariaLabel ?? element.textContent).slice(0, 60),
            // Unlike the bounding rectangle, these ignore the scale of a press animation.
            width: element.offsetWidth,
            height: element.offsetHeight,
            overflowWidth: Math.round(Math.max(0, -left, right - window.innerWidth)),
            isScrollable: hasHorizontalScroller(element.parentElement),
          };
        });
    });
}

/** Lists axe's serious and critical violations. */
export async function findAxeFaults(page: Page) {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, "").slice(0, 240)}`,
      ),
    );
}

/** `hitSlop` earns no credit: a parent can clip it, and a screen reader's frame excludes it. */
export async function findSmallTargets(page: Page) {
  return (await measureElements(page, CONTROL_SELECTOR))
    .filter(({ width, height }) => Math.min(width, height) < MIN_TOUCH_TARGET)
    .map(({ name, width, height }) => `touch target of ${width} × ${height}: ${name}`);
}

/** Lists texts and controls that cross a side of the window and cannot be scrolled into it. */
export async function findHorizontalOverflows(page: Page) {
  return (await measureElements(page, `${CONTROL_SELECTOR},${TEXT_SELECTOR}`))
    .filter(({ overflowWidth, isScrollable }) => overflowWidth > 0 && !isScrollable)
    .map(({ name, overflowWidth }) => `horizontal overflow of ${overflowWidth}: ${name}`);
}
