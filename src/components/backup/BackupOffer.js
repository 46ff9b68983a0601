import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import { useAdapters } from '../../contexts/DependenciesContext';
import { useIsBackupDue } from '../../hooks/useBackup';
import { useUpdateSettings } from '../../hooks/useSettings';
import IconButton from '../IconButton';
import Row from '../Row';
import RowGroup from '../RowGroup';

const BackupOffer = () => {
  const navigation = useNavigation();
  const { clock } = useAdapters();
  const updateSettings = useUpdateSettings();
  if (!useIsBackupDue()) return null;

  return (
    <RowGroup>
      <Row
        icon="shield-check-outline"
        title="Make a backup"
        subtitle="In case you lose this phone"
        onPress={() => navigation.navigate(ROUTES.BACKUP)}
        accessory={
          <IconButton
            icon="close"
            label="Dismiss backup offer"
            color="onSurfaceVariant"
            onPress={() => updateSettings({ backupOfferDismissedAt: clock.getNow() })}
          />
        }
      />
    </RowGroup>
  );
};

export default BackupOffer;
