import AxeBuilder from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { openScene } from './support/openScene';
import { SCENES } from './support/scenes';

async function findSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include('[aria-label="Doorkey app"]')
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => ({ id, elements: nodes.map(node => node.html) }));
}

for (const [name, scene] of Object.entries(SCENES)) {
  test(`${name} has no serious axe finding in light or dark`, async ({
    preview,
    page,
  }) => {
    await openScene(preview, scene);
    expect(await findSeriousViolations(page)).toEqual([]);

    await page.emulateMedia({ colorScheme: 'dark' });
    expect(await findSeriousViolations(page)).toEqual([]);
  });
}
