import { useNavigation } from '@react-navigation/native';
import { ROUTES } from '../../constants/routes';
import useAnnouncement from '../../hooks/useAnnouncement';
import Button from '../Button';
import EmptyState from '../EmptyState';
import Footer from '../Footer';
import ReminderProblemBanner from '../reminders/ReminderProblemBanner';
import Row from '../Row';
import RowGroup from '../RowGroup';
import ScrollContent from '../ScrollContent';
import MissingDocumentsBanner from './MissingDocumentsBanner';
import { describeCounts } from './restoreText';

const TITLE = 'Restore finished';

const RestoreResult = ({ result: { counts, addedCounts, missingDocumentNames } }) => {
  const navigation = useNavigation();
  const keptCounts = Object.fromEntries(
    Object.entries(counts).map(([tableName, count]) => [tableName, count - addedCounts[tableName]]),
  );
  useAnnouncement(TITLE);

  return (
    <>
      <ScrollContent>
        <EmptyState
          icon="check"
          tone="success"
          title={TITLE}
          message="Check your dates against your latest court papers."
        />
        <ReminderProblemBanner />
        <RowGroup>
          <Row icon="plus" title="Added" subtitle={describeCounts(addedCounts)} />
          <Row
            icon="cellphone-check"
            title="Already here, so kept"
            subtitle={describeCounts(keptCounts)}
          />
        </RowGroup>
        <MissingDocumentsBanner names={missingDocumentNames} />
      </ScrollContent>
      <Footer>
        <Button
          label="Go to Matters"
          onPress={() => navigation.popTo(ROUTES.TABS, { screen: ROUTES.HOME })}
        />
      </Footer>
    </>
  );
};

export default RestoreResult;
