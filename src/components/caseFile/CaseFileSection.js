import Row from '../Row';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';

/** One part of the file. While `isEmpty`, it shows `emptyMessage` in place of `children`. */
const CaseFileSection = ({
  title,
  subject,
  isEmpty,
  emptyMessage,
  actionLabel = isEmpty ? 'Add' : 'Edit',
  onAction,
  children,
}) => (
  <>
    <SectionHeader
      title={title}
      action={{ label: actionLabel, spokenLabel: `${actionLabel} ${subject}`, onPress: onAction }}
    />
    {isEmpty ? (
      <RowGroup>
        <Row title={emptyMessage} titleColor="onSurfaceVariant" onPress={onAction} />
      </RowGroup>
    ) : (
      children
    )}
  </>
);

export default CaseFileSection;
