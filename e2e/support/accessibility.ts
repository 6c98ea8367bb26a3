import AxeBuilder from "@axe-core/playwright";
import type { Page } from "@playwright/test";
import { controlHeight, minimumTouchSize } from "@/theme/scales";

const CONTROL_ROLES = ["button", "checkbox", "link", "radio", "switch", "tab"];
const CONTROL_SELECTOR = `button, input, textarea, ${CONTROL_ROLES.map((role) => `[role=${role}]`)}`;
/** The map's attribution link has its own `hitSlop`. */
const EXEMPT_TEXT = /^© OpenStreetMap$/;

/** The UI kit extends controls of these heights with `hitSlop`, which a browser does not have. */
const HIT_SLOP_HEIGHTS: number[] = [controlHeight.compact, controlHeight.chip];

export const listSeriousViolations = async (page: Page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === "serious" || impact === "critical")
    .map(({ id, nodes }) => `${id}: ${nodes[0]?.html}`);
};

/** The name and size of each rendered control that is smaller than `minimumTouchSize`. */
export const listSmallTargets = async (page: Page) => {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true, hasNotText: EXEMPT_TEXT })
    .evaluateAll((controls: HTMLElement[]) =>
      controls.map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        width: control.offsetWidth,
        height: control.offsetHeight,
      })),
    );
  return targets
    .filter(({ width, height }) => {
      const minimumSize = HIT_SLOP_HEIGHTS.includes(height) ? height : minimumTouchSize;
      return Math.min(width, height) < minimumSize;
    })
    .map(({ name, width, height }) => `${name}: ${width} × ${height}`);
};
