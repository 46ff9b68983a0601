import { useTransitionTime } from '../../contexts/TimeContext';
import { isCourtDay } from '../../domain/hearings';
import { useOverview } from '../../hooks/useMatters';
import ActionSheet from '../ActionSheet';

const COURT_DAY_WARNING =
  'Photograph your papers after you leave. Taking photos at court can be an offence.';

const DocumentSourceSheet = ({ onSelect, onClose }) => {
  // A hearing of any matter puts the user at court.
  const hearings = useOverview().data?.hearings ?? [];
  const now = useTransitionTime(hearings);
  const hasHearingToday = hearings.some((hearing) => isCourtDay(hearing, now));

  return (
    <ActionSheet
      title="Add a document"
      onClose={onClose}
      actions={[
        {
          title: 'Take a photo',
          subtitle: hasHearingToday && COURT_DAY_WARNING,
          icon: 'camera-outline',
          tone: hasHearingToday ? 'warning' : 'secondary',
          onPress: () => onSelect('camera'),
        },
        {
          title: 'Choose from photos',
          icon: 'image-multiple-outline',
          onPress: () => onSelect('photos'),
        },
        {
          title: 'Choose from Files',
          subtitle: 'PDF or image, up to 25 MB',
          icon: 'folder-outline',
          onPress: () => onSelect('files'),
        },
      ]}
    />
  );
};

export default DocumentSourceSheet;
