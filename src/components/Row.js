import { StyleSheet, View } from 'react-native';
import { SPACING } from '../styles/tokens';
import AppText from './AppText';
import Icon from './Icon';
import IconTile from './IconTile';
import Touchable from './Touchable';

/**
 * A list row. With `onPress` it is a control and ends in a chevron unless `trailing` is set.
 * `accessory` is a separate control beside it, such as a MenuButton.
 */
const Row = ({
  title,
  subtitle,
  icon,
  tone,
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing,
  accessory,
  titleVariant = leading ? 'bodyStrong' : 'body',
  titleColor = tone === 'error' ? 'error' : 'onSurface',
  children,
  ...controlProps
}) => {
  const Container = controlProps.onPress ? Touchable : View;
  const hasChevron = controlProps.onPress && trailing === undefined && !accessory;

  return (
    <View style={styles.row}>
      <Container accessible style={styles.content} {...controlProps}>
        {leading}
        <View style={styles.text}>
          <AppText variant={titleVariant} color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText variant="detail" color="onSurfaceVariant">
              {subtitle}
            </AppText>
          )}
          {children}
        </View>
        {hasChevron ? <Icon name="chevron-right" size={22} color="outline" /> : trailing}
      </Container>
      {accessory}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  content: {
    flex: 1,
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  text: { flex: 1, alignItems: 'flex-start' },
});

export default Row;
