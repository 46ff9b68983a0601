import useExternalLinks from '../../hooks/useExternalLinks';
import AppText from '../AppText';
import Row from '../Row';

const CallRow = ({ name, description, phone, isEmergency = false }) => {
  const { callNumber } = useExternalLinks();
  const tone = isEmergency ? 'error' : 'secondary';

  return (
    <Row
      aria-label={`Call ${name}, ${phone}`}
      accessibilityHint={description}
      icon="phone-outline"
      tone={tone}
      title={name}
      subtitle={description}
      onPress={() => callNumber(phone)}
    >
      <AppText variant="bodyStrong" color={tone}>
        {phone}
      </AppText>
    </Row>
  );
};

export default CallRow;
