import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { BAIL_STATUS_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import useLayoutMode from '../../hooks/useLayoutMode';
import { useMatterSummary } from '../../hooks/useMatters';
import { SPACING } from '../../styles/tokens';
import { formatCount, formatOverallProgress, joinDetails } from '../../utils/textFormat';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import QueryBoundary from '../QueryBoundary';

const SUMMARIZED_BAIL_STATUSES = ['onBail', 'refused', 'dispensed'];

const describeHearings = (upcomingCount, pastCount) =>
  [upcomingCount > 0 && `${upcomingCount} to come`, pastCount > 0 && `${pastCount} past`]
    .filter(Boolean)
    .join(', ') || 'None yet';

const describeCaseFile = ({ chargeCount, bailStatus, contactCount, noteCount }) =>
  joinDetails(
    chargeCount > 0 && formatCount(chargeCount, 'charge'),
    SUMMARIZED_BAIL_STATUSES.includes(bailStatus) && BAIL_STATUS_LABELS[bailStatus],
  ) ||
  joinDetails(contactCount > 0 && formatCount(contactCount, 'contact'), noteCount > 0 && 'Notes') ||
  'Nothing added';

const SectionTiles = ({ matter, upcomingCount }) => {
  const navigation = useNavigation();
  const { hasLargeText } = useLayoutMode();

  const listTiles = (summary) => [
    {
      route: ROUTES.HEARINGS,
      icon: 'calendar-clock-outline',
      title: 'Hearings',
      detail: describeHearings(upcomingCount, matter.hearings.length - upcomingCount),
    },
    {
      route: ROUTES.CASE_FILE,
      icon: 'folder-account-outline',
      title: 'File',
      detail: describeCaseFile(summary),
    },
    {
      route: ROUTES.PREPARATION,
      icon: 'checkbox-marked-outline',
      title: 'Preparation',
      detail: formatOverallProgress(summary),
    },
    {
      route: ROUTES.DOCUMENTS,
      icon: 'file-document-multiple-outline',
      title: 'Documents',
      detail: summary.documentCount > 0 ? `${summary.documentCount} saved` : 'None yet',
    },
  ];

  return (
    <QueryBoundary query={useMatterSummary(matter.id)}>
      {(summary) => (
        <View style={styles.grid}>
          {listTiles(summary).map(({ route, icon, title, detail }) => (
            <Card
              key={route}
              onPress={() => navigation.navigate(route, { matterId: matter.id })}
              style={[styles.tile, hasLargeText && styles.fullWidthTile]}
            >
              <IconTile icon={icon} />
              <View>
                <AppText variant="cardTitle">{title}</AppText>
                <AppText variant="detail" color="onSurfaceVariant">
                  {detail}
                </AppText>
              </View>
            </Card>
          ))}
        </View>
      )}
    </QueryBoundary>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  tile: { flexGrow: 1, flexBasis: '40%', gap: 10, paddingRight: SPACING.sm },
  fullWidthTile: { flexBasis: '100%' },
});

export default SectionTiles;
