import { buildBail, buildHearing, buildMatter, MATTER_ID } from '../fakes/records';
import { COMPLETE_TABLES } from '../support/completeTables';
import {
  createExternalFile,
  createPhone,
  launchServices,
  listRows,
  readAllRows,
  readFixture,
} from '../support/phone';
import { injectFault } from './faults';

const [PAST_HEARING, NEXT_HEARING] = COMPLETE_TABLES.hearings;
const NEW_HEARING = buildHearing({ id: 'hearing-3', localDateTime: '2027-06-01T09:30' });
const MOVED_HEARING = { ...NEW_HEARING, id: NEXT_HEARING.id };
const PASSWORD = 'blue gum river';

const OPERATIONS = {
  createMatter: ({ matterService }) =>
    matterService.createMatter({ matter: buildMatter(), hearing: NEW_HEARING }),
  updateMatter: ({ matterService }) =>
    matterService.updateMatter({
      matterId: MATTER_ID,
      changes: { title: 'Renamed' },
      hearing: MOVED_HEARING,
    }),
  archiveMatter: ({ matterService }) => matterService.archiveMatter(MATTER_ID),
  unarchiveMatter: ({ matterService }) => matterService.unarchiveMatter(MATTER_ID),
  deleteMatter: ({ matterService }) => matterService.deleteMatter(MATTER_ID),
  saveHearing: ({ hearingService }) => hearingService.saveHearing(MOVED_HEARING),
  deleteHearing: ({ hearingService }) => hearingService.deleteHearing(NEXT_HEARING.id),
  recordOutcome: ({ hearingService }) =>
    hearingService.recordOutcome({
      hearing: PAST_HEARING,
      outcomeType: 'adjourned',
      outcome: 'Again',
      nextHearing: NEW_HEARING,
      shouldResetBringList: true,
    }),
  saveBail: ({ bailService }) => bailService.saveBail(buildBail({ reportingWeekdays: [2, 4] })),
  saveCharge: ({ caseFileRepository }) =>
    caseFileRepository.saveCharge({ matterId: MATTER_ID, description: 'New' }),
  updatePrepItem: ({ preparationService }) =>
    preparationService.updatePrepItem(COMPLETE_TABLES.prepItems[1], { dueDate: '2027-03-15' }),
  updateReminderSettings: ({ reminderService }) =>
    reminderService.updateReminderSettings({ titleOnlyNotifications: true }),
  importDocument: ({ documentService }) =>
    documentService.importDocument(createExternalFile('notice.png'), {
      matterId: MATTER_ID,
      name: 'Notice',
      category: 'other',
    }),
  shareDocument: ({ documentService }) =>
    documentService.shareDocument(COMPLETE_TABLES.documents[0]),
  deleteDocument: ({ documentService }) =>
    documentService.deleteDocument(COMPLETE_TABLES.documents[0]),
  shareBackup: ({ backupService }) => backupService.shareBackup({ password: PASSWORD }),
  restoreBackup: ({ restoreService }) =>
    restoreService.restoreBackup({
      uri: createExternalFile('backup.zip', readFixture('backup-v1.zip')).uri,
      password: PASSWORD,
    }),
  deleteAllData: ({ dataResetService }) => dataResetService.deleteAllData(),
};

const TABLES_BY_OPERATION = {
  unarchiveMatter: { ...COMPLETE_TABLES, matters: [buildMatter({ archived: true })] },
  restoreBackup: { matters: [buildMatter({ id: 'local' })] },
};

const maskIds = (text) => text.replace(/[0-9a-f-]{36}/g, 'generated-id');

/** Serialises the rows, files and notifications of `phone`, with generated ids masked. */
const describeState = (phone) =>
  maskIds(
    JSON.stringify({
      rows: readAllRows(phone),
      files: phone.fileSystem.listSandboxFiles().map(maskIds).sort(),
      reminders: phone.scheduler.listArmedReminders(),
      listedCount: phone.scheduler.listed.length,
      notificationIds: listRows(phone, 'hearings').map((hearing) => hearing.notificationIds),
    }),
  );

/** Runs the operation `name` under `fault` on a new phone, then relaunches. */
const runOperation = async (name, fault) => {
  const phone = await createPhone({ tables: TABLES_BY_OPERATION[name] ?? COMPLETE_TABLES });
  const services = await launchServices(phone);
  const initialState = describeState(phone);

  const removeFault = injectFault(phone, fault);
  const [{ status }] = await Promise.allSettled([OPERATIONS[name](services)]);
  await services.reminderService.waitUntilIdle();
  const isFaultReached = await removeFault();

  await launchServices(phone);
  return { initialState, finalState: describeState(phone), status, isFaultReached };
};

describe.each([
  ['a failed call', false],
  ['a crash', true],
])('%s at each step in turn', (description, isCrash) => {
  test.each(Object.keys(OPERATIONS))('leaves %s either undone or complete', async (name) => {
    const expected = await runOperation(name, { callIndex: Infinity });
    expect(expected.status).toBe('fulfilled');

    for (let callIndex = 0; ; callIndex += 1) {
      const { finalState, status, isFaultReached } = await runOperation(name, {
        callIndex,
        isCrash,
      });
      if (!isFaultReached) break;
      // An operation that reports success must be complete.
      expect(
        status === 'fulfilled'
          ? [expected.finalState]
          : [expected.initialState, expected.finalState],
      ).toContain(finalState);
    }
  });
});
