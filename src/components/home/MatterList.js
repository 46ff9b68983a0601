import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ROUTES } from '../../constants/routes';
import { useIsSnackbarVisible } from '../../contexts/SnackbarContext';
import { SHADOWS } from '../../styles/theme';
import { RADIUS, SPACING } from '../../styles/tokens';
import BackupOffer from '../backup/BackupOffer';
import Button from '../Button';
import ListContent from '../ListContent';
import MatterCard from '../matters/MatterCard';
import MatterPrompts from '../matters/MatterPrompts';
import SectionHeader from '../SectionHeader';
import ArchivedLink from './ArchivedLink';
import CourtDayLinks from './CourtDayLinks';
import HomeHeader from './HomeHeader';
import NextMatterCard from './NextMatterCard';

/** Enough cards to fill a tall phone below the hero. */
const INITIAL_CARD_COUNT = 5;

const AddMatterButton = () => {
  const navigation = useNavigation();
  const isSnackbarVisible = useIsSnackbarVisible();
  return (
    <Button
      label="Add matter"
      icon="plus"
      variant="accent"
      onPress={() => navigation.navigate(ROUTES.ADD_MATTER)}
      style={[styles.floatingButton, isSnackbarVisible && styles.aboveSnackbar]}
    />
  );
};

const MatterList = ({ groups }) => {
  const [nextEntry, ...laterEntries] = groups.upcoming;

  const renderItem = ({ item, index }) => (
    <>
      {(index === 0 || index === laterEntries.length) && (
        <View style={styles.sectionHeader}>
          <SectionHeader title={item.isUpcoming ? 'Later' : 'Earlier'} />
        </View>
      )}
      <MatterCard matter={item.matter} hearing={item.hearing} />
    </>
  );

  return (
    <>
      <ListContent
        data={[...laterEntries, ...groups.earlier]}
        keyExtractor={(entry) => entry.matter.id}
        renderItem={renderItem}
        initialNumToRender={INITIAL_CARD_COUNT}
        header={
          <>
            <HomeHeader hasCalendar />
            <CourtDayLinks entries={groups.inCourtToday} />
            <MatterPrompts entries={groups.prompted} />
            {nextEntry && <NextMatterCard matter={nextEntry.matter} hearing={nextEntry.hearing} />}
          </>
        }
        footer={
          <>
            <BackupOffer />
            <ArchivedLink matterCount={groups.archived.length} />
            <View style={styles.floatingButtonSpacer} />
          </>
        }
      />
      <AddMatterButton />
    </>
  );
};

const styles = StyleSheet.create({
  sectionHeader: { paddingBottom: SPACING.md },
  floatingButton: {
    position: 'absolute',
    right: SPACING.lg,
    bottom: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: SHADOWS.floating,
  },
  aboveSnackbar: { bottom: 100 },
  floatingButtonSpacer: { height: 64 },
});

export default MatterList;
