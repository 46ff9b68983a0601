import {
  createLineSchema,
  dateSchema,
  emailSchema,
  longTextSchema,
} from '../../src/domain/fieldSchemas';

test('a line limit counts code points', () => {
  expect([2, 3].map((count) => createLineSchema(2).isValidSync('📎'.repeat(count)))).toEqual([
    true,
    false,
  ]);
});

test('a line is trimmed and its pasted line breaks become spaces', () => {
  expect(createLineSchema().validateSync('\u00A0Local\r\nCourt ')).toBe('Local Court');
});

test('long text keeps what follows U+0000', () => {
  expect(longTextSchema.validateSync(' before\0after\n')).toBe(' beforeafter\n');
});

test.each([
  [' \u200Elawyer@example.org ', true],
  ["o'neil+court@example.org.au", true],
  ['', true],
  ['lawyer@example', false],
  ['lawyer at example.org', false],
])('the e-mail %j is valid: %s', (email, expected) => {
  expect(emailSchema.isValidSync(email)).toBe(expected);
});

test.each(['2027-02-30', '03/04/2027'])('the date %s is refused', (date) => {
  expect(dateSchema.isValidSync(date)).toBe(false);
});
