import { HELP_LINE_GROUPS } from '../../src/constants/guidance/helpLines';
import { buildDialUrl, buildMailUrl } from '../../src/domain/contacts';

test.each([
  ['(02) 5550-0142', 'tel:0255500142'],
  ['+61 2 5550 0142', 'tel:+61255500142'],
  ['(+61) 2 5550 0142', 'tel:+61255500142'],
  ['+61 (0)2 5550 0142', 'tel:+61255500142'],
  ['\u202D02\u00A05550\u20130142\u202C\n', 'tel:0255500142'],
  ['０００', 'tel:000'],
  ['12', null],
  ['() -', null],
  ['5550 0142 ext 3', null],
  ['*21*0255500142#', null],
  ['', null],
])('buildDialUrl(%j) is %j', (phoneNumber, expected) => {
  expect(buildDialUrl(phoneNumber)).toBe(expected);
});

test('buildMailUrl escapes URL syntax in the address', () => {
  expect(buildMailUrl('a?bcc=b&c@example.org')).toBe('mailto:a%3Fbcc%3Db%26c@example.org');
});

test('every help line has the form of an Australian number', () => {
  for (const { phone } of HELP_LINE_GROUPS.flatMap((group) => group.lines)) {
    expect(buildDialUrl(phone)).toMatch(/^tel:(000|13\d{4}|1[38]00\d{6}|0\d{9})$/);
  }
});
