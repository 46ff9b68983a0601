import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import useDataActions from '../../hooks/useDataActions';
import useFormatInstant from '../../hooks/useFormatInstant';
import { useSetting } from '../../hooks/useSettings';
import Row from '../Row';
import RowGroup from '../RowGroup';
import SectionHeader from '../SectionHeader';

const DataSettings = () => {
  const navigation = useNavigation();
  const lastBackupAt = useSetting('lastBackupAt');
  const formatInstant = useFormatInstant();
  const { exportData, deleteAllData } = useDataActions();

  return (
    <>
      <SectionHeader title="Your data" />
      <RowGroup>
        <Row
          title="Back up"
          subtitle={
            lastBackupAt ? `Last made ${formatInstant(lastBackupAt)}` : 'No backup made yet'
          }
          onPress={() => navigation.navigate(ROUTES.BACKUP)}
        />
        <Row title="Restore from a backup" onPress={() => navigation.navigate(ROUTES.RESTORE)} />
        <Row
          title="Export all data"
          subtitle="A JSON file, without your documents"
          onPress={exportData}
        />
        <Row title="Delete all data" tone="error" onPress={deleteAllData} />
      </RowGroup>
    </>
  );
};

export default DataSettings;
