import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

/** Keyboard focus of a scroll container has no counterpart on a phone. */
const BROWSER_ONLY_RULES = ['scrollable-region-focusable'];

/** Returns one line for each element with a serious or critical axe violation. */
export async function getAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .include('#root')
    .disableRules(BROWSER_ONLY_RULES)
    // The default mode opens a second page, to merge results across frames.
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) => {
        const element = html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160);
        return `${id}: ${element} ${failureSummary.split('\n')[1]?.trim() ?? ''}`;
      }),
    );
}
