import { useTranslation } from 'react-i18next';

import { Button, ButtonRow } from '@/components/button';

import { CameraBlockedBanner, useFilePicker, type FilePickerOptions } from './use-file-picker';

/** Photo opens the camera, and File offers the photo library and documents. */
export function AttachmentButtons(props: FilePickerOptions) {
  const { t } = useTranslation();
  const picker = useFilePicker(props);
  const shared = {
    variant: 'outline',
    size: 'small',
    className: 'flex-1',
    isDisabled: props.maxCount === 0,
  } as const;
  return (
    <>
      <ButtonRow>
        {!picker.isCameraBlocked && (
          <Button {...shared} label={t('files.photo')} icon="camera-outline" onPress={picker.openCamera} />
        )}
        <Button
          {...shared}
          label={t('files.file')}
          icon="attach"
          isLoading={picker.isPreparing}
          onPress={picker.openSources}
        />
      </ButtonRow>
      {picker.isCameraBlocked && <CameraBlockedBanner />}
      {picker.overlays}
    </>
  );
}
