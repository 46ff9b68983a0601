import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { buildReminderText } from '../../domain/reminderText';
import { useSetLockEnabled } from '../../hooks/useAppLock';
import { useSettings, useUpdateReminderSettings } from '../../hooks/useSettings';
import NotificationPreview from '../NotificationPreview';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';
import SwitchRow from '../SwitchRow';

const PREVIEW_HEARING = {
  matterTitle: 'Your matter',
  localDateTime: '2030-05-14T09:30',
  courthouse: 'Local Court',
};

const PrivacySettings = () => {
  const navigation = useNavigation();
  const settings = useSettings();
  const setLockEnabled = useSetLockEnabled();
  const updateReminderSettings = useUpdateReminderSettings();

  return (
    <>
      <SectionHeader title="Privacy" />
      <RowGroup>
        <SwitchRow
          label="App lock"
          description="Uses your passcode, face or fingerprint"
          value={settings.appLock}
          onChange={setLockEnabled}
        />
        <>
          <SwitchRow
            label="Title only in reminders"
            description="Hides the date and courthouse"
            value={settings.titleOnlyNotifications}
            onChange={(titleOnlyNotifications) =>
              updateReminderSettings({ titleOnlyNotifications })
            }
          />
          <NotificationPreview
            {...buildReminderText({ source: PREVIEW_HEARING, offsetKey: 'week', settings })}
          />
        </>
        <Row title="What Duly stores" onPress={() => navigation.navigate(ROUTES.PRIVACY)} />
      </RowGroup>
    </>
  );
};

export default PrivacySettings;
