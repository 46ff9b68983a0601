import { test } from '@playwright/test';
import PreviewPage from './PreviewPage';
import { SCENES } from './scenes/allScenes';

const NOTCHED_INSETS = { top: 47, bottom: 24 };

const VARIANTS = {
  light: { insets: NOTCHED_INSETS },
  dark: { insets: NOTCHED_INSETS, colorScheme: 'dark' },
  narrow: { insets: { top: 20 }, viewport: { width: 320, height: 640 } },
  'large-text': { insets: NOTCHED_INSETS, fontScale: 2 },
};

for (const [variantName, { insets, fontScale, ...browserOptions }] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use({ ...browserOptions, deviceScaleFactor: 2 });

    for (const [sceneName, scene] of Object.entries(SCENES)) {
      test(sceneName, async ({ page, context }) => {
        const devToolsSession = await context.newCDPSession(page);
        await devToolsSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
        const app = new PreviewPage(page);
        const basePath = `screenshots/${variantName}/${sceneName}`;

        await app.showScene(scene, fontScale);

        await page.screenshot({ path: `${basePath}.png` });
        if (await app.scrollToEnd()) await page.screenshot({ path: `${basePath}.end.png` });
      });
    }
  });
}
