import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import { formatWeekdays } from '../../domain/caseFile';
import { formatHearingTime } from '../../domain/hearingText';
import useLayoutMode from '../../hooks/useLayoutMode';
import { joinDetails } from '../../utils/textFormat';
import DateTile from '../DateTile';
import Countdown from '../hearings/Countdown';
import Row from '../Row';

const describeEvent = ({ type, source }, deviceTimeZone) => {
  if (type === 'hearing') {
    return {
      title: `Court, ${formatHearingTime(source, deviceTimeZone)}`,
      subtitle: `${source.matterTitle}\n${source.courthouse}`,
      route: ROUTES.MATTER_DETAIL,
    };
  }
  if (type === 'reporting') {
    return {
      title: 'Report for bail',
      subtitle: `${source.matterTitle}\n${formatWeekdays(source.reportingWeekdays)}`,
      route: ROUTES.CASE_FILE,
    };
  }
  return {
    title: source.text,
    subtitle: joinDetails('To-do', source.matterTitle),
    route: ROUTES.PREPARATION,
    tab: 'todo',
  };
};

const AgendaRow = ({ event }) => {
  const navigation = useNavigation();
  const { isCompact } = useLayoutMode();
  const { title, subtitle, route, tab } = describeEvent(event, useDeviceTimeZone());
  const countdown =
    event.type === 'hearing' ? <Countdown hearing={event.source} pillTone="neutral" /> : undefined;

  return (
    <Row
      leading={<DateTile isoDate={event.date} captionUnit="weekday" />}
      title={title}
      subtitle={subtitle}
      trailing={isCompact ? null : countdown}
      onPress={() => navigation.navigate(route, { matterId: event.source.matterId, tab })}
    />
  );
};

export default AgendaRow;
