import { ReactNativeZoomableView } from '@openspacelabs/react-native-zoomable-view';
import { useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useAdapters } from '../../contexts/DependenciesContext';
import AppText from '../AppText';
import ControlBar from '../ControlBar';
import IconButton from '../IconButton';

const MIN_ZOOM = 1;
const MAX_ZOOM = 8;
const ZOOM_STEP = 1;

const PhotoViewer = ({ document, onError }) => {
  const { ImageView } = useAdapters();
  const { colors } = useTheme();
  const zoomViewRef = useRef(null);
  const zoomLevelRef = useRef(MIN_ZOOM);

  const changeZoom = (step) =>
    zoomViewRef.current.zoomTo(Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoomLevelRef.current + step)));

  const handleTransform = ({ zoomLevel }) => {
    zoomLevelRef.current = zoomLevel;
  };

  return (
    <>
      <View style={[styles.canvas, { backgroundColor: colors.surfaceVariant }]}>
        <ReactNativeZoomableView
          ref={zoomViewRef}
          minZoom={MIN_ZOOM}
          maxZoom={MAX_ZOOM}
          zoomStep={ZOOM_STEP}
          visualTouchFeedbackEnabled={false}
          onTransform={handleTransform}
        >
          <ImageView uri={document.uri} label={document.name} onError={onError} />
        </ReactNativeZoomableView>
      </View>
      <ControlBar>
        <IconButton
          icon="magnify-minus-outline"
          label="Zoom out"
          tone="secondary"
          onPress={() => changeZoom(-ZOOM_STEP)}
        />
        <AppText variant="detail" color="onSurfaceVariant" isCentered>
          Pinch to zoom
        </AppText>
        <IconButton
          icon="magnify-plus-outline"
          label="Zoom in"
          tone="secondary"
          onPress={() => changeZoom(ZOOM_STEP)}
        />
      </ControlBar>
    </>
  );
};

const styles = StyleSheet.create({
  canvas: { flex: 1 },
});

export default PhotoViewer;
