// A scene is `{ steps, expectedText }` plus the options of PreviewPage.openApp. A step is the name
// of a control to press, or a function of the PreviewPage.

export const MATTER = /^(Next court date.*)?Station Street charge/i;
export const COURT_MORNING = { scenario: 'courtDay', now: '2027-03-16T07:50' };
export const COURT_AFTERNOON = { scenario: 'courtDay', now: '2027-03-16T14:00' };

export const createFillStep = (label, text) => (app) => app.fillField(label, text);

export const createStorageStep = (storage) => async (app) => {
  await app.page.waitForTimeout(500);
  await app.updatePhoneState({ storage });
};
