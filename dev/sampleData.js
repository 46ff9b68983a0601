import { DateTime } from 'luxon';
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
} from '../test/fakes/records';

export const NEXT_HEARING_DAY_COUNT = 12;
const FRIDAY = 5;

/** Returns the ISO date `dayCount` days after `today`, moved back to Friday from a weekend. */
const findWeekday = (today, dayCount) => {
  const day = DateTime.fromISO(today).plus({ days: dayCount });
  return day.minus({ days: Math.max(0, day.weekday - FRIDAY) }).toISODate();
};

/** Returns the tables of four matters whose dates are relative to the ISO date `today`. */
export const buildSampleTables = ({ today, timeZone }) => {
  const buildRelativeHearing = (dayCount, time, fields) =>
    buildHearing({ localDateTime: `${findWeekday(today, dayCount)}T${time}`, timeZone, ...fields });
  const getPastInstant = (dayCount) => DateTime.fromISO(today).minus({ days: dayCount }).toMillis();

  return {
    matters: [
      buildMatter({ reference: '2026/00123456' }),
      buildMatter({ id: 'traffic', title: 'Speeding fine', matterType: 'traffic' }),
      buildMatter({ id: 'civil', title: 'Bond claim', matterType: 'civil' }),
      buildMatter({ id: 'archived', title: 'Parking fine', matterType: 'traffic', archived: true }),
    ],
    hearings: [
      buildRelativeHearing(-106, '09:30'),
      buildRelativeHearing(-30, '09:30', { outcomeType: 'adjourned' }),
      buildRelativeHearing(NEXT_HEARING_DAY_COUNT, '09:30', {
        courtroom: '1.2',
        courtPhone: '(02) 5550 0100',
      }),
      buildRelativeHearing(54, '10:00'),
      buildRelativeHearing(40, '10:00', { matterId: 'traffic', courthouse: 'Penrith Local Court' }),
      buildRelativeHearing(-51, '14:00', {
        matterId: 'civil',
        courthouse: 'Liverpool Local Court',
        outcomeType: 'finished',
      }),
      buildRelativeHearing(-200, '09:30', { matterId: 'archived', outcomeType: 'finished' }),
    ],
    charges: [buildCharge({ code: 's 195' }), buildCharge({ description: 'Offensive conduct' })],
    bailInfo: [
      buildBail({
        conditions: 'Live at home address. Stay away from Station Street.',
        reportingDays: 'Monday and Friday, 8 am to 8 pm',
        reportingWeekdays: [1, 5],
      }),
    ],
    contacts: [buildContact({ organisation: 'Legal Aid', email: 'lawyer@example.org' })],
    matterNotes: [
      buildNotes({
        notes: 'Applied for Legal Aid by phone.',
        nextSteps: 'Call back if there is no letter by Friday.',
      }),
    ],
    prepItems: [
      buildPrepItem({ text: 'Court attendance notice', done: true }),
      buildPrepItem({ text: 'Bail papers', done: true }),
      buildPrepItem({ text: 'Character references' }),
      buildPrepItem({ text: 'Receipt for the repair' }),
      buildPrepItem({ kind: 'todo', text: 'Call Legal Aid', done: true }),
      buildPrepItem({
        kind: 'todo',
        text: 'Ask for the day off work',
        dueDate: findWeekday(today, -2),
      }),
      buildPrepItem({ kind: 'todo', text: 'Collect references', dueDate: findWeekday(today, 8) }),
      buildPrepItem({
        kind: 'question',
        text: 'Where should we meet?',
        answer: 'Outside the registry at 9 am.',
        done: true,
      }),
      buildPrepItem({ kind: 'question', text: 'Can my reporting days change?' }),
    ],
    scripts: [
      buildScript({
        body: [
          'Your Honour, I am here without a lawyer today.',
          'I have applied for Legal Aid and I am waiting to hear back.',
          'I have brought a copy of my application.',
        ].join('\n\n'),
      }),
    ],
    documents: [
      buildDocument({ createdAt: getPastInstant(16) }),
      buildDocument({
        name: 'Adjournment slip',
        category: 'courtNotice',
        mimeType: 'image/jpeg',
        sizeBytes: 18_318,
        createdAt: getPastInstant(30),
      }),
      buildDocument({
        name: 'Bail conditions',
        category: 'bailUndertaking',
        createdAt: getPastInstant(31),
      }),
    ],
  };
};
