import { fireEvent, screen } from '@testing-library/react-native';
import CheckboxRow from '../../src/components/CheckboxRow';
import { buildMatter, buildPrepItem, toSydneyInstant } from '../fakes/records';
import {
  getControl,
  listTexts,
  openMatter,
  pickValue,
  pressControls,
  renderApp,
  settleApp,
  typeText,
} from '../support/app';
import { buildMatterTables, injectFailure, listArmedValues, listRows } from '../support/phone';

// Wrapped in a spy, to count the renders of each row.
jest.mock('../../src/components/CheckboxRow', () => ({
  __esModule: true,
  default: jest.fn(jest.requireActual('../../src/components/CheckboxRow').default),
}));

const COMPOSER_LABEL = 'Add something to bring';

const buildItems = (itemCount) =>
  Array.from({ length: itemCount }, (_, position) =>
    buildPrepItem({ text: `Item ${position}`, position }),
  );

const openPreparation = async (tables, ...controlNames) => {
  const phone = await renderApp({ tables: buildMatterTables(tables) });
  await openMatter('Preparation', ...controlNames);
  return phone;
};

describe('adding', () => {
  test('takes several items in a row without blurring the field', async () => {
    await openPreparation();
    const input = screen.getByLabelText(COMPOSER_LABEL);

    for (const text of ['Item 1', 'Item 2', 'Item 3']) {
      fireEvent.changeText(input, text);
      fireEvent(input, 'submitEditing');
    }
    await settleApp();

    expect(listTexts(/^Item/)).toEqual(['Item 1', 'Item 2', 'Item 3']);
    expect(input).toHaveProp('blurOnSubmit', false);
  });

  test('keeps the text when the write fails', async () => {
    const phone = await openPreparation();
    injectFailure(phone.connection, 'runAsync');

    await typeText(COMPOSER_LABEL, 'Payslips');
    await pressControls('Add to list');

    expect(screen.getByLabelText(COMPOSER_LABEL)).toHaveDisplayValue('Payslips');
  });

  test('asks before leaving with text that was not added', async () => {
    await openPreparation();

    await typeText(COMPOSER_LABEL, 'Payslips');
    await pressControls('Back');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });

  test('adds only the suggestion that is tapped', async () => {
    const phone = await openPreparation(
      { matters: [buildMatter({ matterType: 'traffic' })] },
      'To-do',
    );

    await pressControls('Add Find someone to drive me home');

    expect(listRows(phone, 'prepItems')).toMatchObject([
      { kind: 'todo', text: 'Find someone to drive me home' },
    ]);
  });
});

describe('togglePrepItem', () => {
  test('shows before the write completes', async () => {
    const phone = await openPreparation({ prepItems: buildItems(1) });
    phone.connection.runAsync = () => new Promise(() => {});

    await pressControls('Item 0');

    expect(getControl('Item 0')).toBeChecked();
  });

  test('costs one write', async () => {
    const phone = await openPreparation({ prepItems: buildItems(300) });
    const runAsync = jest.spyOn(phone.connection, 'runAsync');

    await pressControls('Item 3');

    expect(runAsync).toHaveBeenCalledTimes(1);
  });

  test('re-renders no other row in a list of 300', async () => {
    await openPreparation({ prepItems: buildItems(300) });
    CheckboxRow.mockClear();

    await pressControls('Item 3');

    expect(CheckboxRow.mock.calls.map(([props]) => props.label)).toEqual(['Item 3']);
  });

  test.each([
    [
      ['Item 0', 'Item 1'],
      [1, 1],
    ],
    [
      ['Item 0', 'Item 0'],
      [0, 0],
    ],
  ])('persists both quick toggles of %j', async (names, expectedFlags) => {
    const phone = await openPreparation({ prepItems: buildItems(2) });

    for (const name of names) fireEvent.press(getControl(name));
    await settleApp();

    expect(listRows(phone, 'prepItems').map((item) => item.done)).toEqual(expectedFlags);
  });

  test('reverts and reports a failed write', async () => {
    const phone = await openPreparation({ prepItems: buildItems(1) });
    injectFailure(phone.connection, 'runAsync');
    injectFailure(phone.connection, 'getAllAsync');

    await pressControls('Item 0');

    expect(getControl('Item 0')).not.toBeChecked();
    expect(screen.getByText("Couldn't save that change.")).toBeOnTheScreen();
  });

  test('updates the card on Home', async () => {
    await openPreparation({ prepItems: buildItems(2) });

    await pressControls('Item 0', 'Back', 'Back');

    expect(screen.getByText('done 1 of 2')).toBeVisible();
  });
});

test('an item moves up its list', async () => {
  await openPreparation({ prepItems: buildItems(3) });

  await pressControls('Options for Item 2', 'Move up');

  expect(listTexts(/^Item/)).toEqual(['Item 0', 'Item 2', 'Item 1']);
});

test('an item can be deleted', async () => {
  await openPreparation({ prepItems: buildItems(2) });

  await pressControls('Options for Item 0', 'Delete', 'Delete');

  expect(listTexts(/^Item/)).toEqual(['Item 1']);
});

test('the first answer marks a question done', async () => {
  await openPreparation(
    { prepItems: [buildPrepItem({ kind: 'question', text: 'Where?' })] },
    'Questions',
  );

  await pressControls('Add the answer to Where?');
  await typeText('Answer', 'At the registry');
  await pressControls('Save');

  expect(getControl('At the registry')).toBeChecked();
});

describe('a to-do', () => {
  const openTodo = (fields) =>
    openPreparation(
      { hearings: [], prepItems: [buildPrepItem({ kind: 'todo', text: 'Call', ...fields })] },
      'To-do',
    );

  test.each([
    ['2027-03-03', 'Overdue · Wed 3 March'],
    ['2027-03-04', 'Due today'],
  ])('due on %s shows "%s"', async (dueDate, expectedText) => {
    await openTodo({ dueDate });

    expect(screen.getByText(expectedText)).toBeVisible();
  });

  test('reminds at 9 am on its due date', async () => {
    const phone = await openTodo();

    await pressControls('Options for Call', /^Edit/);
    await pickValue('Due date', '2027-03-12');
    await pressControls('Save');

    expect(listArmedValues(phone, 'fireAt')).toEqual([toSydneyInstant('2027-03-12T09:00')]);
  });

  test('loses its reminder when it is done', async () => {
    const phone = await openTodo({ dueDate: '2027-03-12' });

    await pressControls('Call');

    expect(phone.scheduler.listed).toEqual([]);
  });
});
