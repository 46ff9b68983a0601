import { DEFAULT_SETTINGS, parseSettings } from '../../src/domain/settings';

test('first launch has the defaults', () => {
  expect(parseSettings(null)).toEqual(DEFAULT_SETTINGS);
});

test('an invalid field does not reset the others', () => {
  const json = JSON.stringify({
    scriptFontSize: 'big',
    disclaimerAcceptedAt: 5,
    offsetsEnabled: { month: false, week: 0 },
  });

  expect(parseSettings(json)).toMatchObject({
    scriptFontSize: 32,
    disclaimerAcceptedAt: 5,
    offsetsEnabled: { month: false, week: true },
  });
});

test.each(['{"appLock":tr', '{"appLock":0,"titleOnlyNotifications":null}'])(
  'the privacy settings in %s fail closed',
  (json) => {
    expect(parseSettings(json)).toMatchObject({ appLock: true, titleOnlyNotifications: true });
  },
);
