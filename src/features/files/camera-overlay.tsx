import { Image } from 'expo-image';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, ButtonRow, IconButton } from '@/components/button';
import { dismissKeyboard } from '@/components/keyboard';
import { Overlay } from '@/components/overlay';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';
import type { CameraHandle, TemporaryFile } from '@/device/media-types';

interface CameraOverlayProps {
  /** Takes over the temporary file. */
  onPhoto(photo: TemporaryFile): void;
  onClose(): void;
}

/** Open while it is rendered. It needs the camera permission. */
export function CameraOverlay(props: CameraOverlayProps) {
  return (
    <Overlay>
      <Viewfinder {...props} />
    </Overlay>
  );
}

function Viewfinder({ onPhoto, onClose }: CameraOverlayProps) {
  const { t } = useTranslation();
  const { media, playHaptic } = useDevice();
  const insets = useSafeAreaInsets();
  const camera = useRef<CameraHandle>(null);
  const [cameraState, setCameraState] = useState<'starting' | 'ready' | 'failed'>('starting');
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [photo, setPhoto] = useState<TemporaryFile>();
  const shutter = useAction(async () => {
    playHaptic('impact');
    setPhoto(await camera.current?.takePhoto());
  });

  function discardPhoto() {
    if (photo) media.deleteTemporaryFile(photo.uri);
    setPhoto(undefined);
  }

  function close() {
    discardPhoto();
    onClose();
  }

  const handleBack = useEffectEvent(close);
  useEffect(() => {
    dismissKeyboard();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <View
      role="dialog"
      aria-label={t('files.camera')}
      aria-modal
      className="flex-1 bg-scrim"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}
    >
      <StatusBar style="light" />
      <View className="flex-row items-center gap-3 px-4 py-2.5">
        <IconButton icon="close" variant="onHero" label={t('common.close')} onPress={close} />
        <Text variant="caption" color="on-hero-muted" className="flex-1 text-center">
          {t('files.cameraHint')}
        </Text>
        <IconButton
          icon={isFlashOn ? 'flash' : 'flash-off-outline'}
          variant={isFlashOn ? 'accent' : 'onHero'}
          label={t(isFlashOn ? 'files.turnFlashOff' : 'files.turnFlashOn')}
          isDisabled={!!photo}
          onPress={() => setIsFlashOn(!isFlashOn)}
        />
      </View>
      <View className="flex-1 justify-center">
        {/* The sensor's proportions, so that the preview shows the whole photo. */}
        <View className="max-h-full w-full overflow-hidden" style={{ aspectRatio: 3 / 4 }}>
          <media.CameraPreview
            ref={camera}
            isFlashOn={isFlashOn}
            onReady={() => setCameraState((state) => (state === 'starting' ? 'ready' : state))}
            onError={() => setCameraState('failed')}
          />
          {photo && (
            <View className="absolute inset-0 bg-scrim">
              <Image
                source={photo}
                alt={t('files.photo')}
                cachePolicy="none"
                contentFit="contain"
                style={StyleSheet.absoluteFill}
              />
            </View>
          )}
          {cameraState === 'failed' && (
            <Text role="alert" color="on-hero" className="m-auto px-8 text-center">
              {t('files.cameraFailed')}
            </Text>
          )}
        </View>
      </View>
      <ButtonRow className="min-h-28 content-center items-center justify-center px-4 py-3">
        {photo ? (
          <>
            <Button label={t('files.retake')} variant="onHero" onPress={discardPhoto} className="flex-1" />
            <Button
              label={t('files.usePhoto')}
              variant="accent"
              onPress={() => onPhoto(photo)}
              className="flex-1"
            />
          </>
        ) : (
          <Pressable
            role="button"
            aria-label={t('files.shutter')}
            disabled={cameraState !== 'ready' || shutter.isRunning}
            onPress={() => shutter.run()}
            className="h-[76px] w-[76px] rounded-full border-4 border-on-hero p-1 active:opacity-60 disabled:opacity-40"
          >
            <View className="flex-1 rounded-full bg-on-hero" />
          </Pressable>
        )}
      </ButtonRow>
    </View>
  );
}
