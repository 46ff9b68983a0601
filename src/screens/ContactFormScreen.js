import Button from '../components/Button';
import FormContent from '../components/forms/FormContent';
import FormField from '../components/forms/FormField';
import MatterScreen from '../components/matters/MatterScreen';
import { CONTACT_ROLE_LABELS } from '../constants/labels';
import { contactSchema } from '../domain/schemas';
import { useCaseFile, useCaseFileMutations } from '../hooks/useCaseFile';
import useConfirmDelete from '../hooks/useConfirmDelete';
import useValidatedForm from '../hooks/useValidatedForm';

const EMPTY_CONTACT = { name: '', organisation: '', phone: '', email: '', reference: '' };

const formSchema = contactSchema.test(
  'hasDetail',
  (contact, { createError }) =>
    Object.values(contact).some(Boolean) ||
    createError({ path: 'name', message: 'Enter a name or another detail' }),
);

const ContactForm = ({ matterId, role, contact, navigation }) => {
  const { saveContact, deleteContact } = useCaseFileMutations(matterId);
  const confirmDelete = useConfirmDelete();
  const form = useValidatedForm(formSchema, contact ?? EMPTY_CONTACT);
  const isProsecutor = role === 'prosecutor';

  const handleDelete = () =>
    confirmDelete({
      name: contact.name ? `“${contact.name}”` : `this ${role}`,
      onDelete: async () => {
        form.reset();
        await deleteContact(contact.id);
        navigation.goBack();
      },
    });

  return (
    <FormContent form={form} onSave={(values) => saveContact({ ...values, role })}>
      <FormField
        form={form}
        name="name"
        label="Name"
        autoCapitalize="words"
        nextField="organisation"
      />
      <FormField
        form={form}
        name="organisation"
        label={isProsecutor ? 'Office' : 'Firm'}
        autoCapitalize="words"
        nextField="phone"
      />
      <FormField form={form} name="phone" label="Phone" inputMode="tel" nextField="email" />
      <FormField
        form={form}
        name="email"
        label="E-mail"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField={isProsecutor && 'reference'}
      />
      {isProsecutor && (
        <FormField
          form={form}
          name="reference"
          label="Reference"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      {contact && (
        <Button
          label={`Delete ${role}`}
          icon="trash-can-outline"
          variant="text"
          onPress={handleDelete}
        />
      )}
    </FormContent>
  );
};

const ContactFormScreen = ({ navigation, route }) => {
  const { matterId, role } = route.params;
  return (
    <MatterScreen formTitle={CONTACT_ROLE_LABELS[role]} detailQuery={useCaseFile(matterId)}>
      {(matter, caseFile) => (
        <ContactForm
          matterId={matter.id}
          role={role}
          contact={caseFile[role]}
          navigation={navigation}
        />
      )}
    </MatterScreen>
  );
};

export default ContactFormScreen;
