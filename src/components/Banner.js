import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import useLayoutMode from '../hooks/useLayoutMode';
import { TONES } from '../styles/theme';
import { RADIUS, SPACING } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';
import SplitRow from './SplitRow';
import Touchable from './Touchable';

/** A tinted notice with either `actions`, a list of `{ label, onPress }`, or its own `onPress`. */
const Banner = ({ icon, title, message, tone = 'warning', actions = [], onPress }) => {
  const { colors } = useTheme();
  const { hasLargeText } = useLayoutMode();
  const { background, foreground } = TONES[tone];
  const Container = onPress ? Touchable : View;

  return (
    <Container onPress={onPress} style={[styles.banner, { backgroundColor: colors[background] }]}>
      {!hasLargeText && <Icon name={icon} color={tone === 'neutral' ? 'secondary' : foreground} />}
      <SplitRow style={styles.content}>
        <View style={styles.text}>
          {title && (
            <AppText variant="bodyStrong" color={foreground}>
              {title}
            </AppText>
          )}
          {message && (
            <AppText variant="detail" color={foreground}>
              {message}
            </AppText>
          )}
        </View>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <LinkButton key={action.label} color={foreground} isUnderlined {...action} />
            ))}
          </View>
        )}
      </SplitRow>
      {onPress && (
        <View style={styles.chevron}>
          <Icon name="chevron-right" size={22} color={foreground} />
        </View>
      )}
    </Container>
  );
};

const styles = StyleSheet.create({
  banner: { flexDirection: 'row', gap: SPACING.md, padding: 14, borderRadius: RADIUS.control },
  content: { flex: 1, rowGap: SPACING.md },
  text: { maxWidth: '100%' },
  actions: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACING.xl,
    marginVertical: -SPACING.md,
  },
  chevron: { alignSelf: 'center' },
});

export default Banner;
