import { Image } from 'expo-image';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { EmptyState } from '@/components/empty-state';
import { encodeDataUri } from '@/lib/base64';

import type { PreparedFile } from './prepare-file';
import { clampZoom, ZoomBar } from './zoom-bar';

const DOUBLE_TAP_ZOOM = 2.5;

/** Pinch, double tap and drag. */
export function ImageViewer({
  file,
  bytes,
  caption,
}: {
  file: PreparedFile;
  bytes: Uint8Array;
  caption: string;
}) {
  const { t } = useTranslation();
  const source = useMemo(() => ({ uri: encodeDataUri(file.mime, bytes) }), [file.mime, bytes]);
  const [hasFailed, setHasFailed] = useState(false);
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState(1);
  const transform = useSharedValue({ zoom: 1, x: 0, y: 0 });
  const imageStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });

  function setTransform(zoom: number, x: number, y: number) {
    'worklet';
    // The image's edges stop at the view's.
    const imageWidth = Math.min(width, height * aspectRatio) * zoom;
    const maxX = Math.max(imageWidth - width, 0) / 2;
    const maxY = Math.max(imageWidth / aspectRatio - height, 0) / 2;
    transform.set({ zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) });
  }

  /** The point at (focusX, focusY) of the view stays under the fingers. */
  function zoomAround(factor: number, focusX: number, focusY: number) {
    'worklet';
    const { zoom, x, y } = transform.get();
    const ratio = clampZoom(zoom * factor) / zoom;
    const offsetX = focusX - width / 2;
    const offsetY = focusY - height / 2;
    setTransform(zoom * ratio, offsetX + (x - offsetX) * ratio, offsetY + (y - offsetY) * ratio);
  }

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch().onChange((event) => zoomAround(event.scaleChange, event.focalX, event.focalY)),
    Gesture.Pan()
      .averageTouches(true)
      .onChange((event) => {
        const { zoom, x, y } = transform.get();
        setTransform(zoom, x + event.changeX, y + event.changeY);
      }),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((event) => zoomAround(transform.get().zoom > 1 ? 0 : DOUBLE_TAP_ZOOM, event.x, event.y)),
  );

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('files.unreadable')}
        message={t('files.openElsewhere')}
      />
    );
  }
  return (
    <>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          className="flex-1 overflow-hidden bg-surface-muted"
          onLayout={(event) => setSize(event.nativeEvent.layout)}
        >
          <Animated.View pointerEvents="none" style={[{ flex: 1 }, imageStyle]}>
            <Image
              alt={file.name}
              source={source}
              cachePolicy="none"
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source: loaded }) => setAspectRatio(loaded.width / loaded.height)}
              onError={() => setHasFailed(true)}
              style={{ flex: 1 }}
            />
          </Animated.View>
        </View>
      </GestureDetector>
      <ZoomBar label={caption} onZoomBy={(factor) => zoomAround(factor, width / 2, height / 2)} />
    </>
  );
}
