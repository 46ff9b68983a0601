import fs from 'node:fs';
import path from 'node:path';
import { TABLE_NAMES } from '../../src/database/tables';
import createServices from '../../src/services/createServices';
import createFakeAdapters from '../fakes/createFakeAdapters';
import { createTemporaryDirectory, toPath, toUri } from '../fakes/FakeFileSystem';
import { buildHearing, buildMatter, buildSnapshot, NOW } from '../fakes/records';

export const readFixture = (relativePath) =>
  fs.readFileSync(path.join(__dirname, '../fixtures', relativePath));

/** Returns the tables of one matter with a hearing 40 days ahead, overridden by `tables`. */
export const buildMatterTables = (tables) => ({
  matters: [buildMatter()],
  hearings: [buildHearing()],
  ...tables,
});

/** Resolves to fake adapters that store `tables` and `settings`, with the disclaimer accepted. */
export const createPhone = async ({ tables = {}, settings, ...adapterOptions } = {}) => {
  const phone = await createFakeAdapters(adapterOptions);
  const { snapshotRepository, settingsService } = await createServices(phone);
  await snapshotRepository.mergeSnapshot(buildSnapshot(tables));
  await settingsService.updateSettings({ disclaimerAcceptedAt: NOW, ...settings });
  for (const { localUri } of tables.documents ?? []) {
    phone.fileSystem.writeSandboxFile(
      `data/documents/${localUri}`,
      readFixture('documents/brief.pdf'),
    );
  }
  return phone;
};

/** Does the work of a launch without rendering, and resolves to the services. */
export const launchServices = async (phone) => {
  const services = await createServices(phone);
  await services.reminderService.reconcileReminders();
  await services.documentService.deleteOrphanedFiles();
  return services;
};

export const listRows = (phone, tableName) =>
  phone.connection.selectRows(`SELECT * FROM ${tableName} ORDER BY rowid`);

/** Returns every table's rows, without the notification ids that a reconcile derives. */
export const readAllRows = (phone) =>
  Object.fromEntries(
    TABLE_NAMES.map((tableName) => [
      tableName,
      listRows(phone, tableName).map(({ notificationIds, ...row }) => row),
    ]),
  );

export const listArmedValues = (phone, field) =>
  phone.scheduler.listArmedReminders().map((reminder) => reminder[field]);

/** Writes a file outside the app's sandbox and returns it as a picker would. */
export const createExternalFile = (name, contents = readFixture(`documents/${name}`)) => {
  const filePath = path.join(createTemporaryDirectory(), name);
  fs.writeFileSync(filePath, contents);
  return { uri: toUri(filePath), name, isTemporaryCopy: false };
};

/** Returns the `name` and `bytes` of the file last passed to the share sheet. */
export const readSharedFile = (phone) => {
  const filePath = toPath(phone.sharing.shareFile.mock.lastCall[0]);
  return { name: path.basename(filePath), bytes: fs.readFileSync(filePath) };
};

/** Makes `methodName` of `adapter` reject until mockRestore is called on the result. */
export const injectFailure = (adapter, methodName) =>
  jest.spyOn(adapter, methodName).mockRejectedValue(new Error(`Injected ${methodName} failure`));
