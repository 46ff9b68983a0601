import { DAY_MS, MINUTE_MS } from '../../src/constants/time';
import { resolveStart } from '../../src/domain/hearingForm';
import { buildBail, buildHearing, buildMatter } from '../fakes/records';
import { listRows } from '../support/phone';
import { convertWallTime } from './reminderModel';

// A command takes `{ model, phone, services }` and a random `input`. It changes the real system
// first and the model second, so that an interrupted write leaves the model as it was.

const pickItem = (items, { index }) => items[index % items.length];

const listHearings = (model) =>
  model.hearings.filter(({ matter }) => model.matters.includes(matter));

/** Returns the `record` for the services and the `entry` for the model. */
const createHearing = (model, { dayOffset, minuteOfDay, timeZone }, fields) => {
  const wallTime = (Math.floor(model.now / DAY_MS) + dayOffset) * DAY_MS + minuteOfDay * MINUTE_MS;
  const [date, time] = new Date(wallTime).toISOString().slice(0, 16).split('T');
  const record = buildHearing({
    ...resolveStart({ date, time, timeZone }, model.timeZone),
    ...fields,
  });
  return { record, entry: { id: record.id, wallTime, timeZone, hasOutcome: false } };
};

const isFuture = (model, { wallTime, timeZone }) => convertWallTime(wallTime, timeZone) > model.now;

const addHearingToModel = (model, matter, entry) => {
  model.hearings.push({ ...entry, matter });
  if (isFuture(model, entry)) matter.archived = false;
};

/** Wraps a command that needs an item of `listItems(model)`, and does nothing if there is none. */
const requireItem = (listItems, command) => async (context, input) => {
  const item = pickItem(listItems(context.model), input);
  if (item) await command(context, item, input);
};

const requireMatter = (command) => requireItem((model) => model.matters, command);

export const COMMANDS = {
  async addMatter({ model, services }, input) {
    const { record, entry } = createHearing(model, input);
    const id = await services.matterService.createMatter({
      matter: buildMatter({ title: 'Initial' }),
      hearing: record,
    });
    model.matters.push({ id, title: 'Initial', archived: false, weekdays: [] });
    addHearingToModel(model, model.matters.at(-1), entry);
  },

  addHearings: requireMatter(async ({ model, services }, matter, input) => {
    for (let count = 0; count <= input.index % 12; count += 1) {
      const { record, entry } = createHearing(
        model,
        { ...input, dayOffset: input.dayOffset + 3 * count },
        { matterId: matter.id },
      );
      await services.hearingService.saveHearing(record);
      addHearingToModel(model, matter, entry);
    }
  }),

  moveHearing: requireItem(listHearings, async ({ model, services }, hearing, input) => {
    const { record, entry } = createHearing(model, input, {
      id: hearing.id,
      matterId: hearing.matter.id,
    });
    await services.hearingService.saveHearing(record);
    if (
      isFuture(model, entry) &&
      record.startsAt !== convertWallTime(hearing.wallTime, hearing.timeZone)
    ) {
      hearing.matter.archived = false;
    }
    Object.assign(hearing, entry);
  }),

  deleteHearing: requireItem(listHearings, async ({ model, services }, hearing) => {
    await services.hearingService.deleteHearing(hearing.id);
    model.hearings = model.hearings.filter((other) => other !== hearing);
  }),

  adjournHearing: requireItem(
    (model) => listHearings(model).filter((hearing) => !isFuture(model, hearing)),
    async ({ model, services }, hearing, input) => {
      const { record, entry } = createHearing(model, input);
      await services.hearingService.recordOutcome({
        hearing: { id: hearing.id, matterId: hearing.matter.id },
        outcomeType: 'adjourned',
        nextHearing: record,
      });
      hearing.hasOutcome = true;
      addHearingToModel(model, hearing.matter, entry);
    },
  ),

  renameMatter: requireMatter(async ({ services }, matter, { index }) => {
    const changes = { title: `Title ${index}`, redactNotifications: index % 3 === 0 };
    await services.matterService.updateMatter({ matterId: matter.id, changes });
    Object.assign(matter, changes);
  }),

  archiveMatter: requireMatter(async ({ services }, matter) => {
    await services.matterService.archiveMatter(matter.id);
    matter.archived = true;
  }),

  unarchiveMatter: requireMatter(async ({ services }, matter) => {
    await services.matterService.unarchiveMatter(matter.id);
    matter.archived = false;
  }),

  deleteMatter: requireMatter(async ({ model, services }, matter) => {
    await services.matterService.deleteMatter(matter.id);
    model.matters = model.matters.filter((other) => other !== matter);
  }),

  saveBail: requireMatter(async ({ services }, matter, { weekdays, index }) => {
    const status = index % 4 === 0 ? 'dispensed' : 'onBail';
    await services.bailService.saveBail(
      buildBail({ matterId: matter.id, status, reportingWeekdays: weekdays }),
    );
    matter.weekdays = status === 'onBail' ? weekdays : [];
  }),

  addTodo: requireMatter(async ({ model, phone, services }, matter, { dayOffset }) => {
    const dueDate = new Date(model.now + dayOffset * DAY_MS).toISOString().slice(0, 10);
    await services.preparationRepository.addPrepItem({
      matterId: matter.id,
      kind: 'todo',
      text: 'Task',
    });
    const { id } = listRows(phone, 'prepItems').at(-1);
    await services.preparationService.updatePrepItem({ id }, { dueDate });
    model.todos.push({ id, matter, dueDate, done: false });
  }),

  toggleTodo: requireItem(
    (model) => model.todos,
    async ({ services }, todo) => {
      await services.preparationService.updatePrepItem(todo, { done: !todo.done });
      todo.done = !todo.done;
    },
  ),

  async toggleOffset({ model, services }, input) {
    const offsetKey = pickItem(Object.keys(model.offsetsEnabled), input);
    const offsetsEnabled = { [offsetKey]: !model.offsetsEnabled[offsetKey] };
    await services.reminderService.updateReminderSettings({ offsetsEnabled });
    Object.assign(model.offsetsEnabled, offsetsEnabled);
  },

  async toggleOutcomePrompt({ model, services }) {
    await services.reminderService.updateReminderSettings({
      outcomePromptEnabled: !model.outcomePromptEnabled,
    });
    model.outcomePromptEnabled = !model.outcomePromptEnabled;
  },

  // The remaining commands happen in the background, and end with the reconcile of a foreground.

  async advanceTime({ model, phone, services }, { elapsedMinutes }) {
    model.now += elapsedMinutes * MINUTE_MS;
    phone.clock.setNow(model.now);
    phone.scheduler.deliverDueReminders();
    services.reminderService.reconcileReminders();
  },

  async changeZone({ model, phone, services }, { timeZone }) {
    model.timeZone = timeZone;
    phone.clock.timeZone = timeZone;
    services.reminderService.reconcileReminders();
  },

  async changePermission({ phone, services }, { index }) {
    phone.scheduler.permission = index % 3 === 0 ? 'denied' : 'granted';
    services.reminderService.reconcileReminders();
  },
};
