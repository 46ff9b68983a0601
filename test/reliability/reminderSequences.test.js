import {
  array,
  assert,
  asyncProperty,
  constantFrom,
  integer,
  nat,
  oneof,
  record,
  subarray,
} from 'fast-check';
import { NOW, SYDNEY } from '../fakes/records';
import { createPhone, launchServices } from '../support/phone';
import { injectFault } from './faults';
import { COMMANDS } from './reminderCommands';
import { createModel, listCandidateReminders, TIME_ZONES } from './reminderModel';

const SEQUENCE_COUNT = Number(process.env.SEQUENCE_COUNT ?? 60);
const SEED = Number(process.env.SEQUENCE_SEED ?? 1);
const TIMEOUT_PER_SEQUENCE_MS = 5000;

const stepArbitrary = record({
  // The commands that add are repeated, so that sequences reach the limit of 60.
  commandName: constantFrom(
    ...Object.keys(COMMANDS),
    'addMatter',
    'addHearings',
    'addHearings',
    'advanceTime',
  ),
  fault: constantFrom('none', 'none', 'none', 'none', 'schedulerError', 'crash', 'forceStop'),
  callIndex: nat(14),
  input: record({
    index: nat(99),
    dayOffset: oneof(integer({ min: -3, max: 3 }), integer({ min: 4, max: 240 })),
    minuteOfDay: integer({ min: 8 * 60, max: 17 * 60 }),
    timeZone: constantFrom(...TIME_ZONES),
    weekdays: subarray([1, 2, 3, 4, 5, 6, 7]),
    elapsedMinutes: oneof(nat(24 * 60), nat(60 * 24 * 60)),
  }),
});

const runStep = async (context, { commandName, fault, callIndex, input }) => {
  const { phone, services } = context;
  const faultOptions = {
    schedulerError: { callIndex, adapterNames: ['scheduler'] },
    crash: { callIndex, isCrash: true },
  };
  const removeFault = faultOptions[fault] && injectFault(phone, faultOptions[fault]);

  await COMMANDS[commandName](context, input).catch((error) => {
    if (fault !== 'crash') throw error;
  });
  await services.reminderService.waitUntilIdle();
  await removeFault?.();

  if (fault === 'forceStop') phone.scheduler.simulateForceStop();
  if (fault === 'forceStop' || fault === 'crash') context.services = await launchServices(phone);
  // Only a failure that the app reports is retried, so an unreported one fails the comparison.
  else if (services.reminderService.status.getValue().hasFailed) {
    await services.reminderService.reconcileReminders();
  }
};

const toKey = ({ sourceId, offsetKey, fireAt, weekly }) =>
  [sourceId, offsetKey, fireAt, weekly?.weekday].join();

const compareWithModel = ({ model, phone: { scheduler } }) => {
  const armed = scheduler.listArmedReminders();
  const candidates = listCandidateReminders(model);
  const candidateKeys = new Set(candidates.map(toKey));
  const hasCurrentText = ({ matterId, body }) => {
    const matter = model.matters.find(({ id }) => id === matterId);
    return body.startsWith(matter.redactNotifications ? 'You have something' : `${matter.title} –`);
  };

  expect(armed.length).toBeLessThanOrEqual(60);
  expect(new Set(armed.map(toKey)).size).toBe(armed.length);
  expect(
    armed.filter((reminder) => !candidateKeys.has(toKey(reminder)) || !hasCurrentText(reminder)),
  ).toEqual([]);
  if (scheduler.permission !== 'granted') return;

  // Times are compared, because either of two simultaneous reminders may take the last slot.
  const listTimes = (reminders) => reminders.map(({ fireAt }) => fireAt).sort();
  expect(listTimes(armed)).toEqual(listTimes(candidates.slice(0, 60)));
};

test(
  'the armed reminders equal those of the model after every step',
  async () => {
    const sequenceProperty = asyncProperty(
      array(stepArbitrary, { minLength: 5, maxLength: 30, size: 'max' }),
      async (steps) => {
        const phone = await createPhone();
        const context = {
          model: createModel(NOW, SYDNEY),
          phone,
          services: await launchServices(phone),
        };
        for (const step of steps) {
          await runStep(context, step);
          compareWithModel(context);
        }
        phone.connection.database.close();
      },
    );

    await assert(sequenceProperty, { seed: SEED, numRuns: SEQUENCE_COUNT });
  },
  SEQUENCE_COUNT * TIMEOUT_PER_SEQUENCE_MS,
);
