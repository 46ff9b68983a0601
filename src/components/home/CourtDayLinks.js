import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useDeviceTimeZone } from '../../contexts/TimeContext';
import { formatHearingTime } from '../../domain/hearingText';
import CollapsedBanners from '../CollapsedBanners';

const CourtDayLinks = ({ entries }) => {
  const navigation = useNavigation();
  const deviceTimeZone = useDeviceTimeZone();

  const notices = entries.map(({ matter, courtDayHearing }) => ({
    key: matter.id,
    icon: 'bank-outline',
    title: `Court today, ${formatHearingTime(courtDayHearing, deviceTimeZone)}`,
    subtitle: `${matter.title}\n${courtDayHearing.courthouse}`,
    onPress: () => navigation.navigate(ROUTES.COURT_DAY, { matterId: matter.id }),
  }));

  return <CollapsedBanners notices={notices} groupTitle="Court today" tone="accent" />;
};

export default CourtDayLinks;
