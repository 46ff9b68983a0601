import { KeyboardAvoidingView, StyleSheet } from 'react-native';

/** Android draws edge to edge and does not resize for the keyboard, so both platforms pad. */
const KeyboardAvoider = ({ style, children }) => (
  <KeyboardAvoidingView behavior="padding" style={[styles.container, style]}>
    {children}
  </KeyboardAvoidingView>
);

const styles = StyleSheet.create({
  container: { flex: 1 },
});

export default KeyboardAvoider;
