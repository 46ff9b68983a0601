import { useWatch } from 'react-hook-form';
import Banner from '../components/Banner';
import Button from '../components/Button';
import ErrorText from '../components/ErrorText';
import Footer from '../components/Footer';
import FormField from '../components/forms/FormField';
import PasswordField from '../components/forms/PasswordField';
import Header from '../components/Header';
import LabelledProgress from '../components/LabelledProgress';
import MessageContent from '../components/MessageContent';
import RowGroup from '../components/RowGroup';
import Screen from '../components/Screen';
import ScreenIntro from '../components/ScreenIntro';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import SwitchRow from '../components/SwitchRow';
import { backupOptionsSchema } from '../domain/schemas';
import useAnnouncement from '../hooks/useAnnouncement';
import { useCreateBackup } from '../hooks/useBackup';
import useValidatedForm from '../hooks/useValidatedForm';

const ERROR_MESSAGES = {
  storageFull: 'Your phone is out of space. Free up some, then try again.',
  tooLarge: 'Your notes and lists are larger than 50 MB, which is too much to back up.',
};

const BackupForm = ({ isRunning, progress, error, onCreate }) => {
  const form = useValidatedForm(backupOptionsSchema, {
    isEncrypted: true,
    password: '',
    passwordConfirmation: '',
  });
  const isEncrypted = useWatch({ control: form.control, name: 'isEncrypted' });
  const handleSubmit = form.handleSubmit((values) =>
    onCreate(values.isEncrypted ? values.password : null),
  );

  return (
    <>
      <ScrollContent>
        <ScreenTitle title="Back up" />
        <ScreenIntro>
          One file with all your matters and documents. Keep it somewhere other than this phone.
        </ScreenIntro>
        <RowGroup>
          <FormField
            form={form}
            name="isEncrypted"
            component={SwitchRow}
            label="Protect it with a password"
          />
        </RowGroup>
        {isEncrypted ? (
          <>
            <FormField
              form={form}
              name="password"
              component={PasswordField}
              label="Password"
              hint="A few words together are hard to guess."
              nextField="passwordConfirmation"
            />
            <FormField
              form={form}
              name="passwordConfirmation"
              component={PasswordField}
              label="Password again"
              onSubmitEditing={handleSubmit}
            />
            <Banner
              icon="key-outline"
              title="Keep this password safe"
              message="A forgotten password can't be recovered, not even by us."
            />
          </>
        ) : (
          <Banner
            icon="lock-open-outline"
            title="No password"
            message="Anyone who gets this file can read everything in it."
          />
        )}
      </ScrollContent>
      <Footer>
        {isRunning && <LabelledProgress label="Making your backup" fraction={progress} />}
        {error && (
          <ErrorText
            isCentered
            message={ERROR_MESSAGES[error.code] ?? "Couldn't make the backup. Please try again."}
          />
        )}
        <Button label="Make backup" isBusy={isRunning} onPress={handleSubmit} />
      </Footer>
    </>
  );
};

const BackupScreen = ({ navigation }) => {
  const { createBackup, isComplete, ...status } = useCreateBackup();
  useAnnouncement(isComplete && 'Backup made');

  // The share sheet also closes when cancelled, so the text cannot say that the file was saved.
  return (
    <Screen header={<Header />}>
      {isComplete ? (
        <MessageContent
          icon="check"
          tone="success"
          title="Backup made"
          message="Check that the file is where you sent it. If it isn't there, make another one."
        >
          <Button label="Done" onPress={navigation.goBack} />
        </MessageContent>
      ) : (
        <BackupForm {...status} onCreate={createBackup} />
      )}
    </Screen>
  );
};

export default BackupScreen;
