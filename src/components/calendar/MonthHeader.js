import { addMonths } from '../../domain/agenda';
import useLayoutMode from '../../hooks/useLayoutMode';
import { parseWallClock } from '../../utils/dateFormat';
import IconButton from '../IconButton';
import ScreenTitle from '../ScreenTitle';

const MonthHeader = ({ isoMonth, onChange }) => (
  <ScreenTitle
    title={parseWallClock(isoMonth).toFormat(useLayoutMode().isCompact ? 'LLL yyyy' : 'LLLL yyyy')}
  >
    <IconButton
      icon="chevron-left"
      label="Previous month"
      tone="secondary"
      onPress={() => onChange(addMonths(isoMonth, -1))}
    />
    <IconButton
      icon="chevron-right"
      label="Next month"
      tone="secondary"
      onPress={() => onChange(addMonths(isoMonth, 1))}
    />
  </ScreenTitle>
);

export default MonthHeader;
