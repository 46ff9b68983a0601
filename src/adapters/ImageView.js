import { Image, StyleSheet } from 'react-native';

/** Android decodes a local image at the size of its view, which would blur zoomed small print. */
const DECODE_SCALE = 2;

const ImageView = ({ uri, label, onError }) => (
  <Image
    source={{ uri }}
    alt={label}
    aria-label={label}
    resizeMode="contain"
    resizeMethod="resize"
    resizeMultiplier={DECODE_SCALE}
    onError={onError}
    style={styles.image}
  />
);

const styles = StyleSheet.create({
  image: { width: '100%', height: '100%' },
});

export default ImageView;
