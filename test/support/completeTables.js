import {
  buildBail,
  buildCharge,
  buildContact,
  buildDocument,
  buildHearing,
  buildMatter,
  buildNotes,
  buildPrepItem,
  buildScript,
} from '../fakes/records';

/** One matter with fixed ids and a record in every table. */
export const COMPLETE_TABLES = {
  matters: [buildMatter({ reference: '2026/00123456' })],
  hearings: [
    buildHearing({
      id: 'hearing-1',
      localDateTime: '2027-02-02T09:30',
      outcomeType: 'adjourned',
      outcome: 'For the brief',
    }),
    buildHearing({
      id: 'hearing-2',
      courtroom: '1.2',
      address: '12 George Street',
      courtPhone: '5550 0100',
      departureOffsetMinutes: 120,
    }),
  ],
  charges: [buildCharge({ id: 'charge-1', code: 's 195' })],
  bailInfo: [
    buildBail({ conditions: 'Live at home', reportingDays: 'Mondays', reportingWeekdays: [1] }),
  ],
  contacts: [
    buildContact({ id: 'contact-1', organisation: 'Legal Aid', email: 'lawyer@example.org' }),
  ],
  matterNotes: [buildNotes({ notes: 'Café "مرحبا" 📎\nSecond line' })],
  prepItems: [
    buildPrepItem({ id: 'item-1', done: true }),
    buildPrepItem({
      id: 'item-2',
      kind: 'todo',
      text: 'Collect references',
      dueDate: '2027-03-12',
      position: 1,
    }),
    buildPrepItem({
      id: 'item-3',
      kind: 'question',
      text: 'Where?',
      answer: 'At the registry',
      position: 2,
    }),
  ],
  scripts: [buildScript()],
  documents: [buildDocument({ id: 'document-1', lastPage: 3 })],
};
