import { Asset } from 'expo-asset';
import { DateTime } from 'luxon';
import { MAX_COURTHOUSE_LENGTH, MAX_LINE_LENGTH, MAX_TITLE_LENGTH } from '../src/constants/limits';
import { buildLocalUri } from '../src/domain/documents';
import { getDeviceDate } from '../src/domain/timeZones';
import createServices from '../src/services/createServices';
import { buildHearing, buildMatter, buildSnapshot } from '../test/fakes/records';
import samplePdf from '../test/fixtures/documents/brief.pdf';
import samplePhoto from '../test/fixtures/documents/notice.jpg';
import { buildSampleTables, NEXT_HEARING_DAY_COUNT } from './sampleData';
import { writeBlob } from './standIns/fileSystem';

const ASSETS_BY_MIME_TYPE = { 'application/pdf': samplePdf, 'image/jpeg': samplePhoto };

const FILLER_TEXT = ' and the supplementary Wollongong correspondence about it'.repeat(10);
const MAX_LENGTHS = {
  title: MAX_TITLE_LENGTH,
  courthouse: MAX_COURTHOUSE_LENGTH,
  description: MAX_LINE_LENGTH,
  name: MAX_LINE_LENGTH,
  text: MAX_LINE_LENGTH,
};

const mapRecords = (tables, transformRecord) =>
  Object.fromEntries(
    Object.entries(tables).map(([tableName, records]) => [
      tableName,
      records.map((record, index) => transformRecord(record, `${tableName}-${index}`)),
    ]),
  );

const padText = (record) =>
  Object.fromEntries(
    Object.entries(record).map(([field, value]) => [
      field,
      MAX_LENGTHS[field] ? `${value}${FILLER_TEXT}`.slice(0, MAX_LENGTHS[field]).trim() : value,
    ]),
  );

const buildManyTables = ({ today, timeZone }) => {
  const matters = Array.from({ length: 24 }, (_, index) =>
    buildMatter({ id: `many-${index}`, title: `Toll notice ${index + 1}`, matterType: 'traffic' }),
  );
  const hearings = matters.slice(1).map(({ id }, index) => {
    const date = DateTime.fromISO(today)
      .plus({ weeks: index - 2, days: 1 })
      .toISODate();
    return buildHearing({ matterId: id, localDateTime: `${date}T09:30`, timeZone });
  });
  return { matters, hearings };
};

const SCENARIOS = {
  empty: () => ({}),
  bare: () => ({ matters: [buildMatter()] }),
  sample: buildSampleTables,
  courtDay: ({ today, timeZone }) =>
    buildSampleTables({
      today: DateTime.fromISO(today).minus({ days: NEXT_HEARING_DAY_COUNT }).toISODate(),
      timeZone,
    }),
  longest: (options) => mapRecords(buildSampleTables(options), padText),
  many: buildManyTables,
};

/** Adds the records of the scenario `name`. Their ids are fixed, so loading it twice adds nothing. */
export const loadScenario = async (adapters, name) => {
  const { clock } = adapters;
  const { fileStorageService, settingsService, snapshotRepository } =
    await createServices(adapters);
  const timeZone = clock.getTimeZone();
  const tables = SCENARIOS[name]({ today: getDeviceDate(clock.getNow(), timeZone), timeZone });
  const snapshot = buildSnapshot({
    ...mapRecords(tables, (record, key) => ({ ...record, id: `${name}-${key}` })),
    matters: tables.matters,
  });

  for (const document of snapshot.documents) {
    document.localUri = buildLocalUri(document);
    const response = await fetch(Asset.fromModule(ASSETS_BY_MIME_TYPE[document.mimeType]).uri);
    await writeBlob(fileStorageService.getDocumentUri(document.localUri), await response.blob());
  }
  await snapshotRepository.mergeSnapshot(snapshot);
  await settingsService.updateSettings({ disclaimerAcceptedAt: clock.getNow() });
  await adapters.scheduler.requestPermission();
};
