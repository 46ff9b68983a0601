import path from 'node:path';
import { DateTime } from 'luxon';

const FIXTURE_DIRECTORY = path.join(__dirname, '../fixtures/documents');
const CONTROL_ROLES = ['button', 'tab', 'radio', 'checkbox', 'switch'];

/** Drives the browser preview. A `name` is an exact accessible name or a RegExp. */
class PreviewPage {
  constructor(page) {
    this.page = page;
  }

  /** `now` is Sydney time. A null `scenario` starts at first launch. */
  async openApp({ scenario = 'sample', now = '2027-03-04T09:41', phoneState, fontScale = 1 } = {}) {
    const clockOffsetMs =
      DateTime.fromISO(now, { zone: 'Australia/Sydney' }).toMillis() - Date.now();
    await this.page.addInitScript(
      (state) => {
        localStorage.previewPhone ??= JSON.stringify(state);
      },
      { clockOffsetMs, ...phoneState },
    );
    await this.page.goto(`/?${new URLSearchParams({ fontScale, ...(scenario && { scenario }) })}`);
  }

  getControl(name) {
    return CONTROL_ROLES.map((role) => this.page.getByRole(role, { name, exact: true }))
      .reduce((union, locator) => union.or(locator))
      .last();
  }

  async pressControls(...names) {
    for (const name of names) await this.getControl(name).click();
  }

  getField(label) {
    return this.page
      .locator(`:is(input, textarea)[aria-label="${label}"]`)
      .filter({ visible: true });
  }

  fillField(label, text) {
    return this.getField(label).fill(text);
  }

  waitForText(text) {
    return this.page.getByText(text).filter({ visible: true }).first().waitFor();
  }

  /** Pages forward from the month that the picker opens on. */
  async pickDate(isoDate) {
    const dayName = new RegExp(
      `^${DateTime.fromISO(isoDate, { locale: 'en-US' }).toFormat('ccc d LLLL yyyy')}`,
    );
    await this.pressControls(/^Date,/);
    await this.getControl('Next month').waitFor();
    while (!(await this.getControl(dayName).isVisible())) await this.pressControls('Next month');
    await this.pressControls(dayName, 'Done');
  }

  /** Presses `controlName` and chooses `files`, each a fixture's name or an absolute path. */
  async chooseFiles(controlName, ...files) {
    const chooserPromise = this.page.waitForEvent('filechooser');
    await this.pressControls(controlName);
    await (
      await chooserPromise
    ).setFiles(files.map((file) => path.resolve(FIXTURE_DIRECTORY, file)));
  }

  async importDocuments(...fileNames) {
    await this.pressControls('Add document');
    await this.chooseFiles(/^Choose from Files/, ...fileNames);
    await this.pressControls('Save');
    await this.getControl('Add document').waitFor();
  }

  /** Makes a backup from the Settings tab and resolves to the path of the download. */
  async createBackup(password) {
    await this.pressControls('Settings', /^Back up/);
    await this.fillField('Password', password);
    await this.fillField('Password again', password);
    const downloadPromise = this.page.waitForEvent('download');
    await this.pressControls('Make backup');
    return (await downloadPromise).path();
  }

  updatePhoneState(changes) {
    return this.page.evaluate((value) => window.previewPhone.updateState(value), changes);
  }

  /** Scrolls every visible list to its end. Resolves to whether any of them moved. */
  scrollToEnd() {
    return this.page.evaluate(() => {
      const scrollViews = [...document.querySelectorAll('.phone div')].filter(
        (element) =>
          getComputedStyle(element).overflowY === 'auto' &&
          !element.closest('[aria-hidden="true"]') &&
          element.scrollHeight - element.clientHeight - element.scrollTop > 24,
      );
      for (const element of scrollViews) element.scrollTop = element.scrollHeight;
      return scrollViews.length > 0;
    });
  }

  /** Opens `scene`, an entry of SCENES, and waits until it has settled. */
  async showScene({ steps = [], expectedText, ...options }, fontScale) {
    await this.openApp({ ...options, fontScale });
    for (const step of steps) {
      await (typeof step === 'function' ? step(this) : this.pressControls(step));
    }
    await this.waitForText(expectedText);
    await this.page.evaluate(() => document.fonts.ready);
    await this.page.waitForTimeout(300);
  }
}

export default PreviewPage;
