import { useTime } from '../../contexts/TimeContext';
import { formatHearingDateTime } from '../../domain/hearingText';

/** Renders a string for a parent Text, so that only this component follows the minute timer. */
const HearingDateTime = ({ hearing }) =>
  // A no-break space keeps am or pm on the line of its time.
  formatHearingDateTime(hearing, useTime()).replace(/ (?=[ap]m\b)/, '\u00A0');

export default HearingDateTime;
