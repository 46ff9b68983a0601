import { WEEKDAY_LABELS } from '../constants/time';

const CHARGE_BASED_TYPES = ['criminal', 'traffic'];
const SECTION_ORDER = ['charges', 'bail', 'lawyer', 'prosecutor', 'notes'];

export const isChargeBased = (matterType) => CHARGE_BASED_TYPES.includes(matterType);

/** Outside criminal and traffic matters, the empty sections that imply an accusation go last. */
export const orderCaseFileSections = (matterType, { charges, bail, prosecutor }) => {
  if (isChargeBased(matterType)) return SECTION_ORDER;
  const lastSections = [
    !prosecutor && 'prosecutor',
    charges.length === 0 && 'charges',
    !bail && 'bail',
  ].filter(Boolean);
  return [...SECTION_ORDER.filter((section) => !lastSections.includes(section)), ...lastSections];
};

export const hasReportingReminders = (bail) =>
  bail?.status === 'onBail' && bail.reportingWeekdays.length > 0;

/** Formats the ISO `weekdays` as 'Every Monday and Friday'. */
export const formatWeekdays = (weekdays) => {
  if (weekdays.length === 7) return 'Every day';
  const labels = weekdays.map((weekday) => WEEKDAY_LABELS[weekday]);
  const lastLabel = labels.pop();
  return labels.length === 0 ? `Every ${lastLabel}` : `Every ${labels.join(', ')} and ${lastLabel}`;
};
