import { appendRecord, reorderRecords } from './orderedRecords';

class PreparationRepository {
  constructor(database) {
    this.database = database;
  }

  listPrepItems(matterId) {
    return this.database.selectAll(
      'SELECT * FROM prepItems WHERE matterId = ? ORDER BY position, rowid',
      [matterId],
    );
  }

  addPrepItem(item) {
    return appendRecord(this.database, 'prepItems', item);
  }

  updatePrepItem(itemId, changes) {
    return this.database.updateRecord('prepItems', itemId, changes);
  }

  reorderPrepItems(orderedIds) {
    return reorderRecords(this.database, 'prepItems', orderedIds);
  }

  deletePrepItem(itemId) {
    return this.database.deleteRecord('prepItems', itemId);
  }

  async getScriptBody(matterId) {
    return (await this.database.getRecord('scripts', matterId))?.body ?? '';
  }

  saveScript(script) {
    return this.database.upsertRecord('scripts', script);
  }
}

export default PreparationRepository;
