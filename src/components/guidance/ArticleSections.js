import { StyleSheet, View } from 'react-native';
import useLayoutMode from '../../hooks/useLayoutMode';
import { SPACING } from '../../styles/tokens';
import AppText from '../AppText';
import IconTile from '../IconTile';
import TimelineItem from '../TimelineItem';

/** Each of `sections` is `{ icon, heading, body }`. A timeline numbers and connects them. */
const ArticleSections = ({ sections, isTimeline = false }) => {
  const { hasLargeText } = useLayoutMode();

  const renderSection = ({ icon, heading, body }, index) => {
    const text = (
      <View style={styles.text}>
        <AppText role="heading" variant="cardTitle">
          {isTimeline ? `${index + 1}. ${heading}` : heading}
        </AppText>
        <AppText variant="article">{body}</AppText>
      </View>
    );
    if (hasLargeText) return <View key={heading}>{text}</View>;
    return (
      <TimelineItem
        key={heading}
        marker={<IconTile icon={icon} />}
        index={index}
        itemCount={sections.length}
        isConnected={isTimeline}
      >
        {text}
      </TimelineItem>
    );
  };

  return <View style={styles.sections}>{sections.map(renderSection)}</View>;
};

const styles = StyleSheet.create({
  sections: { paddingTop: SPACING.sm, paddingHorizontal: SPACING.xs },
  text: { gap: 2, paddingBottom: SPACING.md },
});

export default ArticleSections;
