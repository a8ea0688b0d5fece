import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import { Column } from '../../Layout';
import EmptyState from '../../states/EmptyState';
import ZoomButtons from './ZoomButtons';

const CameraFailure = ({ onRetry }) => {
  const { t } = useTranslation();

  return (
    <ScrollView>
      <EmptyState
        icon="camera-off-outline"
        tone="warning"
        title={t('capture.cameraFailed')}
        message={t('capture.cameraFailedHint')}
        action={{ icon: 'refresh', label: t('common.retry'), onPress: onRetry }}
      />
    </ScrollView>
  );
};

const LivePreview = ({ viewfinder, CameraView, isPaused, cameraProps }) => {
  const startZoomRef = useRef(1);
  const pinchGesture = usePinchGesture({
    disableReanimated: true,
    onActivate: () => {
      startZoomRef.current = viewfinder.zoom;
    },
    onUpdate: ({ scale }) => viewfinder.setZoom(startZoomRef.current * scale),
  });

  return (
    <GestureDetector gesture={pinchGesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <CameraView
          key={viewfinder.position}
          position={viewfinder.position}
          isActive={viewfinder.isInForeground && !isPaused}
          isTorchOn={viewfinder.isTorchOn}
          zoom={viewfinder.zoom}
          onReady={viewfinder.handleReady}
          onError={viewfinder.handleError}
          {...cameraProps}
        />
      </View>
    </GestureDetector>
  );
};

/**
 * The live picture of `CameraView`, one of the device's camera or scanner views, with zoom.
 * `viewfinder` comes from useViewfinder. `children` are drawn over the picture, and `review` covers it.
 */
const Viewfinder = ({ review, children, ...previewProps }) => {
  const { viewfinder } = previewProps;

  return (
    <Column fill>
      {viewfinder.hasFailed ? (
        <CameraFailure onRetry={viewfinder.restartCamera} />
      ) : (
        <LivePreview {...previewProps} />
      )}
      {viewfinder.isReady && !review && (
        <>
          {children}
          <ZoomButtons viewfinder={viewfinder} />
        </>
      )}
      {review}
    </Column>
  );
};

export default Viewfinder;
