import { COMPLETE_TABLES } from './support/completeTables';
import { createExternalFile, createPhone, launchServices, readFixture } from './support/phone';

// Each fixture was written by version 1 of its format. None may ever be regenerated.

const restoreFixture = async (name, password) => {
  const services = await launchServices(await createPhone());
  await services.restoreService.restoreBackup({
    uri: createExternalFile(name, readFixture(name)).uri,
    password,
  });
  return services.snapshotRepository.readSnapshot();
};

test('a version 1 database opens whole', async () => {
  const services = await launchServices(
    await createPhone({ databaseBytes: readFixture('database-v1.sqlite') }),
  );

  expect(await services.snapshotRepository.readSnapshot()).toMatchObject(COMPLETE_TABLES);
});

test('version 1 settings open whole', async () => {
  const json = readFixture('settings-v1.json').toString();
  const phone = await createPhone();
  await phone.keyValueStore.setItem('settings', json);

  const { settingsService } = await launchServices(phone);

  expect(settingsService.getSettings()).toMatchObject(JSON.parse(json));
});

test('a version 1 export restores every record except documents', async () => {
  expect(await restoreFixture('export-v1.json')).toMatchObject({
    ...COMPLETE_TABLES,
    documents: [],
  });
});

test('a version 1 backup restores whole', async () => {
  expect(await restoreFixture('backup-v1.zip', 'blue gum river')).toMatchObject(COMPLETE_TABLES);
});
