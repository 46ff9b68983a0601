import useExternalLinks from '../../hooks/useExternalLinks';
import { joinDetails } from '../../utils/textFormat';
import Icon from '../Icon';
import Row from '../Row';
import RowGroup from '../RowGroup';

const LinkRow = ({ icon, verb, value, onPress }) => (
  <Row
    aria-label={`${verb} ${value}`}
    leading={<Icon name={icon} />}
    title={value}
    titleColor="secondary"
    trailing={null}
    onPress={() => onPress(value)}
  />
);

const ContactSummary = ({ contact }) => {
  const { callNumber, composeEmail } = useExternalLinks();
  const [title, ...details] = [
    contact.name,
    contact.organisation,
    contact.reference && `Reference ${contact.reference}`,
  ].filter(Boolean);

  return (
    <RowGroup>
      {title && <Row title={title} titleVariant="bodyStrong" subtitle={joinDetails(...details)} />}
      {contact.phone && (
        <LinkRow icon="phone-outline" verb="Call" value={contact.phone} onPress={callNumber} />
      )}
      {contact.email && (
        <LinkRow icon="email-outline" verb="E-mail" value={contact.email} onPress={composeEmail} />
      )}
    </RowGroup>
  );
};

export default ContactSummary;
