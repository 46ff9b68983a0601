import { useTime } from '../../contexts/TimeContext';
import { formatHearingDateTime } from '../../domain/hearingText';
import { preventUnitBreaks } from '../../utils/textFormat';

/** Renders a string for a parent Text, so that only this component follows the minute timer. */
const HearingDateTime = ({ hearing }) =>
  preventUnitBreaks(formatHearingDateTime(hearing, useTime()));

export default HearingDateTime;
