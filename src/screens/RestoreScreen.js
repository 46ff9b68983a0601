import RestorePreview from '../components/backup/RestorePreview';
import RestoreResult from '../components/backup/RestoreResult';
import { describeRestoreError } from '../components/backup/restoreText';
import Button from '../components/Button';
import EmptyState from '../components/EmptyState';
import ErrorBanner from '../components/ErrorBanner';
import Footer from '../components/Footer';
import Header from '../components/Header';
import PasswordPrompt from '../components/PasswordPrompt';
import Screen from '../components/Screen';
import ScreenTitle from '../components/ScreenTitle';
import ScrollContent from '../components/ScrollContent';
import useRestore from '../hooks/useRestore';

const FileChooser = ({ error, isBusy, onChoose }) => {
  const errorText = error && describeRestoreError(error);
  return (
    <>
      <ScrollContent>
        <ScreenTitle title="Restore" />
        {errorText && (
          <ErrorBanner
            title={errorText.title}
            message={`${errorText.message} Nothing on this phone has changed.`}
          />
        )}
        <EmptyState
          icon="backup-restore"
          title="Find your backup"
          message="Choose a Duly backup or export. You will see what is in it before anything changes."
        />
      </ScrollContent>
      <Footer>
        <Button label="Choose a file" icon="folder-outline" isBusy={isBusy} onPress={onChoose} />
      </Footer>
    </>
  );
};

const RestoreScreen = () => {
  const { state, isBusy, progress, chooseFile, submitPassword, restoreBackup } = useRestore();

  return (
    <Screen header={<Header />}>
      {state.step === 'choose' && (
        <FileChooser error={state.error} isBusy={isBusy} onChoose={chooseFile} />
      )}
      {state.step === 'password' && (
        <PasswordPrompt
          title="This backup has a password"
          message="Enter the one you chose when you made it."
          isIncorrect={state.error.code === 'wrongPassword'}
          isBusy={isBusy}
          onSubmit={submitPassword}
        />
      )}
      {state.step === 'preview' && (
        <RestorePreview
          preview={state.preview}
          isBusy={isBusy}
          progress={progress}
          onRestore={restoreBackup}
        />
      )}
      {state.step === 'done' && <RestoreResult result={state.result} />}
    </Screen>
  );
};

export default RestoreScreen;
