import { Pressable, StyleSheet } from 'react-native';
import { useOverlayStack } from '../contexts/OverlayContext';

/** The base of every control. It calls `onPress` with no arguments. */
const Touchable = ({ role = 'button', style, onPress, ...pressableProps }) => {
  const overlayStack = useOverlayStack();

  const handlePress = (event) => {
    overlayStack.recordPress(event?.currentTarget);
    onPress();
  };

  return (
    <Pressable
      role={role}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
};

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});

export default Touchable;
