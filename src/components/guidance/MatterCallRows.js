import { useTransitionTime } from '../../contexts/TimeContext';
import { findHearingToAttend, findLatestStartedHearing } from '../../domain/hearings';
import { useCaseFile } from '../../hooks/useCaseFile';
import { useMatter } from '../../hooks/useMatters';
import RowGroup from '../RowGroup';
import CallRow from './CallRow';

/** The court and lawyer numbers that are saved in a matter. */
const MatterCallRows = ({ matterId }) => {
  const hearings = useMatter(matterId).data?.hearings ?? [];
  const lawyer = useCaseFile(matterId).data?.lawyer;
  const now = useTransitionTime(hearings);
  const latestHearing = findLatestStartedHearing(hearings, now);
  const hearing =
    latestHearing?.outcomeType === 'missed' ? latestHearing : findHearingToAttend(hearings, now);
  if (!hearing?.courtPhone && !lawyer?.phone) return null;

  return (
    <RowGroup>
      {hearing?.courtPhone && <CallRow name={hearing.courthouse} phone={hearing.courtPhone} />}
      {lawyer?.phone && <CallRow name={lawyer.name ?? 'Your lawyer'} phone={lawyer.phone} />}
    </RowGroup>
  );
};

export default MatterCallRows;
