import type { Page } from '@playwright/test';
import axe from 'axe-core';

/** The serious and critical accessibility faults of what is showing, one line each. */
export async function seriousFaults(page: Page): Promise<string[]> {
  // Evaluated, since the app's content security policy allows no added script.
  await page.evaluate(`if (!window.axe) { ${axe.source} }`);
  const violations = await page.evaluate<axe.Result[]>(
    "axe.run({ resultTypes: ['violations'] }).then((results) => results.violations)",
  );
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary = '' }) =>
        `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')} ${failureSummary}`.replace(/\s+/g, ' '),
      ),
    );
}
