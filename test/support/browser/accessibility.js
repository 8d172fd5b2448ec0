import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

const FAILING_IMPACTS = ['serious', 'critical'];

async function findViolations(page) {
  // Legacy mode analyses in the page itself, which suffices because the app has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  return violations
    .filter(({ impact }) => FAILING_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary}\n${node.html}`));
}

/** Polls, because contrast is measured wrongly during a transition. */
export async function expectAccessible(page) {
  await expect.poll(() => findViolations(page), 'serious axe violations').toEqual([]);
}
