import uuid from 'react-native-uuid';
import { appendRecord, reorderRecords } from './orderedRecords';

class CaseFileRepository {
  constructor(database) {
    this.database = database;
  }

  /** Resolves to `{ charges, bail, lawyer, prosecutor, notes, nextSteps }`. */
  async getCaseFile(matterId) {
    const [charges, bail, contacts, matterNotes] = await Promise.all([
      this.database.selectAll('SELECT * FROM charges WHERE matterId = ? ORDER BY position, rowid', [
        matterId,
      ]),
      this.database.getRecord('bailInfo', matterId),
      this.database.selectAll('SELECT * FROM contacts WHERE matterId = ?', [matterId]),
      this.database.getRecord('matterNotes', matterId),
    ]);
    const findContact = (role) => contacts.find((contact) => contact.role === role) ?? null;
    return {
      charges,
      bail,
      lawyer: findContact('lawyer'),
      prosecutor: findContact('prosecutor'),
      notes: matterNotes?.notes ?? '',
      nextSteps: matterNotes?.nextSteps ?? '',
    };
  }

  /** Updates `charge`, or appends it if it has no id. */
  saveCharge({ id, ...charge }) {
    return id
      ? this.database.updateRecord('charges', id, charge)
      : appendRecord(this.database, 'charges', charge);
  }

  reorderCharges(orderedIds) {
    return reorderRecords(this.database, 'charges', orderedIds);
  }

  deleteCharge(chargeId) {
    return this.database.deleteRecord('charges', chargeId);
  }

  saveBail(bail) {
    return this.database.upsertRecord('bailInfo', bail);
  }

  /** A stored contact with the same matterId and role is updated and keeps its id. */
  saveContact(contact) {
    return this.database.upsertRecord('contacts', { ...contact, id: uuid.v4() });
  }

  deleteContact(contactId) {
    return this.database.deleteRecord('contacts', contactId);
  }

  /** `changes` holds `notes`, `nextSteps` or both. */
  saveNotes(matterId, changes) {
    return this.database.upsertRecord('matterNotes', { ...changes, matterId });
  }
}

export default CaseFileRepository;
