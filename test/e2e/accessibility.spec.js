import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import PreviewPage from './PreviewPage';
import { SCENES } from './scenes/allScenes';

for (const [sceneName, scene] of Object.entries(SCENES)) {
  test(`${sceneName} has no serious or critical axe violation`, async ({ page }) => {
    await new PreviewPage(page).showScene(scene);

    const { violations } = await new AxeBuilder({ page }).analyze();

    const descriptions = violations
      .filter(({ impact }) => ['serious', 'critical'].includes(impact))
      .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
    expect(descriptions).toEqual([]);
  });
}
