import { REMINDER_OFFSET_LABELS } from '../constants/labels';
import { formatDateWithoutYear } from '../utils/dateFormat';
import { formatHearingTime } from './hearingText';

const describeHearing = (hearing, deviceTimeZone) =>
  [
    formatDateWithoutYear(hearing.localDateTime),
    formatHearingTime(hearing, deviceTimeZone),
    hearing.courthouse,
  ].join(', ');

const createOffsetTemplate = (label) => ({
  title: 'Court reminder',
  message: `court in ${label}`,
  describeSource: describeHearing,
  redactedBody: `You have something on in ${label}`,
});

const TEMPLATES = {
  month: createOffsetTemplate(REMINDER_OFFSET_LABELS.month),
  week: createOffsetTemplate(REMINDER_OFFSET_LABELS.week),
  day: createOffsetTemplate(REMINDER_OFFSET_LABELS.day),
  hour: createOffsetTemplate(REMINDER_OFFSET_LABELS.hour),
  departure: {
    title: 'Court reminder',
    message: 'time to leave for court',
    describeSource: describeHearing,
    redactedBody: 'It is time to head off',
  },
  outcome: {
    title: 'What happened at court?',
    message: 'add what happened and any new date',
    redactedBody: 'You have something to update',
  },
  reporting: {
    title: 'Bail reminder',
    message: 'report for bail today',
    redactedBody: 'You have something on today',
  },
  dueDate: {
    title: 'To-do reminder',
    message: 'due today',
    describeSource: (todo) => todo.text,
    redactedBody: 'You have something due today',
  },
};

/**
 * Returns a notification's `{ title, body }`. Every kind of reminder gets its privacy rules here.
 * `source` is a hearing, bail schedule or to-do with `matterTitle` and `redactNotifications`.
 */
export const buildReminderText = ({ source, offsetKey, settings, deviceTimeZone }) => {
  const { title, message, describeSource, redactedBody } = TEMPLATES[offsetKey];
  if (source.redactNotifications) return { title: 'Reminder', body: redactedBody };
  if (settings.titleOnlyNotifications) return { title: source.matterTitle, body: '' };

  const details = describeSource ? `: ${describeSource(source, deviceTimeZone)}` : '';
  return { title, body: `${source.matterTitle} – ${message}${details}` };
};
