import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MATTER_TYPE_SHORT_LABELS } from '../../constants/labels';
import { ROUTES } from '../../constants/routes';
import { useMatterSummary } from '../../hooks/useMatters';
import { SPACING } from '../../styles/tokens';
import { formatOverallProgress } from '../../utils/textFormat';
import AppText from '../AppText';
import Countdown from '../hearings/Countdown';
import HearingHeroLines from '../hearings/HearingHeroLines';
import HeroCard from '../HeroCard';
import Pill from '../Pill';
import ProgressBar from '../ProgressBar';
import SplitRow from '../SplitRow';

const PreparationProgress = ({ matterId }) => {
  const { colors } = useTheme();
  const summary = useMatterSummary(matterId).data;

  return (
    <SplitRow style={[styles.progress, { borderColor: colors.heroControl }]}>
      <AppText variant="detail" color="onHeroVariant">
        Preparation
      </AppText>
      <ProgressBar
        label="Progress"
        value={summary?.doneCount}
        maxValue={summary?.totalCount ?? 0}
        trackColor="heroControl"
        style={styles.bar}
      />
      {summary && (
        <AppText variant="detail" color="onHeroVariant">
          {formatOverallProgress(summary)}
        </AppText>
      )}
    </SplitRow>
  );
};

const NextMatterCard = ({ matter, hearing }) => {
  const navigation = useNavigation();
  return (
    <HeroCard onPress={() => navigation.navigate(ROUTES.MATTER_DETAIL, { matterId: matter.id })}>
      <SplitRow>
        <AppText variant="sectionLabel" color="onHeroVariant">
          Next court date
        </AppText>
        <Pill label={MATTER_TYPE_SHORT_LABELS[matter.matterType]} tone="hero" />
      </SplitRow>
      <Countdown hearing={hearing} />
      <AppText variant="heading" color="onHero" style={styles.title}>
        {matter.title}
      </AppText>
      <HearingHeroLines hearing={hearing} />
      <PreparationProgress matterId={matter.id} />
    </HeroCard>
  );
};

const styles = StyleSheet.create({
  title: { marginTop: -SPACING.xs, marginBottom: SPACING.xs },
  progress: {
    columnGap: SPACING.md,
    marginTop: SPACING.sm,
    paddingTop: SPACING.md,
    borderTopWidth: 1,
  },
  bar: { flexGrow: 1, minWidth: 48 },
});

export default memo(NextMatterCard);
