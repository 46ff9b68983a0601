import { writeHearing } from './HearingRepository';

class MatterRepository {
  constructor(database) {
    this.database = database;
  }

  listMatters() {
    return this.database.selectAll('SELECT id, title, matterType, archived FROM matters');
  }

  getMatter(matterId) {
    return this.database.getRecord('matters', matterId);
  }

  /** Returns the counts behind the section tiles. A script with text counts as one done item. */
  getMatterSummary(matterId) {
    return this.database.selectFirst(
      `SELECT
         (SELECT COUNT(*) FROM charges WHERE matterId = ?1) AS chargeCount,
         (SELECT status FROM bailInfo WHERE matterId = ?1) AS bailStatus,
         (SELECT COUNT(*) FROM bailInfo
          WHERE matterId = ?1 AND status = 'onBail' AND reportingWeekdays <> '[]') AS bailScheduleCount,
         (SELECT COUNT(*) FROM contacts WHERE matterId = ?1) AS contactCount,
         (SELECT COUNT(*) FROM matterNotes
          WHERE matterId = ?1 AND (notes <> '' OR nextSteps <> '')) AS noteCount,
         (SELECT COUNT(*) FROM prepItems WHERE matterId = ?1) + scriptCount AS totalCount,
         (SELECT COUNT(*) FROM prepItems WHERE matterId = ?1 AND done) + scriptCount AS doneCount,
         (SELECT COUNT(*) FROM prepItems
          WHERE matterId = ?1 AND kind = 'bring' AND done) AS doneBringCount,
         (SELECT COUNT(*) FROM documents WHERE matterId = ?1) AS documentCount
       FROM (SELECT COUNT(*) AS scriptCount FROM scripts WHERE matterId = ?1 AND body <> '')`,
      [matterId],
    );
  }

  createMatter(matter, hearing) {
    return this.database.runInTransaction(async (transaction) => {
      await transaction.insertRecord('matters', matter);
      await transaction.insertRecord('hearings', hearing);
    });
  }

  /** Also inserts or updates `hearing`, when given, in the same transaction. */
  updateMatter(matterId, changes, hearing = null) {
    return this.database.runInTransaction(async (transaction) => {
      await transaction.updateRecord('matters', matterId, changes);
      if (hearing) await writeHearing(transaction, hearing, changes.updatedAt);
    });
  }

  /** Deletes the matter and its child rows. Resolves to the localUri of each deleted document. */
  deleteMatter(matterId) {
    return this.database.runInTransaction(async (transaction) => {
      const documents = await transaction.selectAll(
        'SELECT localUri FROM documents WHERE matterId = ?',
        [matterId],
      );
      await transaction.deleteRecord('matters', matterId);
      return documents.map((document) => document.localUri);
    });
  }
}

export default MatterRepository;
