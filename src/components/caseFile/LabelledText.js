import { View } from 'react-native';
import AppText from '../AppText';

/** Renders nothing when `text` is empty. */
const LabelledText = ({ label, text, numberOfLines }) =>
  text ? (
    <View>
      <AppText variant="detail" color="onSurfaceVariant">
        {label}
      </AppText>
      <AppText numberOfLines={numberOfLines}>{text}</AppText>
    </View>
  ) : null;

export default LabelledText;
