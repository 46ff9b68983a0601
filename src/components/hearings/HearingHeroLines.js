import { formatHearingLocation } from '../../domain/hearingText';
import HeroLine from '../HeroLine';
import HearingDateTime from './HearingDateTime';

const HearingHeroLines = ({ hearing }) => (
  <>
    <HeroLine icon="calendar-outline">
      <HearingDateTime hearing={hearing} />
    </HeroLine>
    <HeroLine icon="map-marker-outline">{formatHearingLocation(hearing)}</HeroLine>
  </>
);

export default HearingHeroLines;
