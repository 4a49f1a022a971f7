import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';

import type { CameraPermission, CameraPreviewProps, MediaService } from './media-types';

function convertPermission({ granted, canAskAgain }: PermissionResponse): CameraPermission {
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'blocked';
}

/** A photo goes to the app's cache directory, never to the gallery. */
function CameraPreview({ ref, isFlashOn, onReady, onError }: CameraPreviewProps) {
  const camera = useRef<CameraView>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await camera.current?.takePictureAsync();
      if (!photo) throw new Error('takePhoto requires a mounted camera');
      return { uri: photo.uri };
    },
  }));
  return (
    <CameraView
      ref={camera}
      style={StyleSheet.absoluteFill}
      flash={isFlashOn ? 'on' : 'off'}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const cameraServices: Pick<
  MediaService,
  'getCameraPermission' | 'requestCameraPermission' | 'CameraPreview'
> = {
  getCameraPermission: async () => convertPermission(await Camera.getCameraPermissionsAsync()),
  requestCameraPermission: async () => convertPermission(await Camera.requestCameraPermissionsAsync()),
  CameraPreview,
};
