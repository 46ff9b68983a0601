import { test as baseTest, expect } from '@playwright/test';
import PreviewPage from './PreviewPage';
import { MATTER } from './scenes/sceneSteps';

/** Every flow also fails on a page error or on a request beyond the preview's own origin. */
const test = baseTest.extend({
  app: async ({ page, context, baseURL }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    context.on('request', (request) => {
      if (new URL(request.url()).origin !== baseURL) problems.push(request.url());
    });
    await runTest(new PreviewPage(page));
    expect(problems).toEqual([]);
  },
});

test.use({ viewport: { width: 1280, height: 900 } });

test('a matter 40 days ahead keeps its countdown and four reminders after a reload', async ({
  app,
  page,
}) => {
  await app.openApp({ scenario: null });
  await app.pressControls('Continue', 'Add matter');
  await app.fillField('Title', 'Speeding fine');
  await app.pressControls(/^Matter type/, 'Traffic', '10:00 am');
  await app.pickDate('2027-04-13');
  await app.fillField('Courthouse', 'Penrith Local Court');
  await app.pressControls('Save');
  await app.getControl('Matter options').waitFor();

  await page.reload();

  await expect(page.getByText('40 days')).toBeVisible();
  await expect(page.getByText('Pending reminders: 4')).toBeVisible();
});

test('a delivered reminder opens its matter', async ({ app }) => {
  await app.openApp();
  await app.waitForText('Pending reminders: 14');

  await app.pressControls('Deliver', /^Court reminder/);

  await expect(app.getControl('Matter options')).toBeVisible();
});

test('an imported PDF opens with its password after a reload', async ({ app, page }) => {
  await app.openApp();
  await app.pressControls(MATTER, /^Documents/);
  await app.importDocuments('password-protected.pdf');

  await page.reload();
  await app.pressControls(MATTER, /^Documents/, /^password-protected/);
  await app.fillField('Password', 'sample');
  await app.pressControls('Open');

  await expect(page.locator('canvas')).toBeVisible();
});

test('a backup restores after Delete all data', async ({ app, page }) => {
  await app.openApp();
  const backupPath = await app.createBackup('blue gum river');
  await app.pressControls(
    'Done',
    'Delete all data',
    'Delete everything',
    'Continue',
    'Restore from a backup',
  );

  await app.chooseFiles('Choose a file', backupPath);
  await app.fillField('Password', 'blue gum river');
  await app.pressControls('Open', 'Restore', 'Go to Matters');

  await expect(page.getByText('12 days')).toBeVisible();
  await expect(page.getByText('Pending reminders: 14')).toBeVisible();
});
