import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';
import type { TemporaryFile } from '@/device/media-types';
import { getErrorText } from '@/i18n/error-text';
import { getClockTime, getDay } from '@/lib/dates';
import { useAccount, useSession } from '@/session/session-context';

import { CameraOverlay } from './camera-overlay';
import { ACCEPTED_MIME_TYPES } from './file-type';
import { prepareFile, type PreparedFile } from './prepare-file';
import { useCameraPermission } from './use-camera-permission';

const DEFAULT_MAX_COUNT = 10;

export interface FilePickerOptions {
  /** Receives at least one file. Queue them with `buildUploadChange`, or drop them with `discardAttachment`. */
  onPicked(files: PreparedFile[]): unknown;
  /** How many more files the parent takes. */
  maxCount?: number;
}

/** Render `overlays` once. A refused file is reported and does not hold back the others. */
export function useFilePicker({ onPicked, maxCount = DEFAULT_MAX_COUNT }: FilePickerOptions) {
  const { t } = useTranslation();
  const session = useSession();
  const { media, getNow } = session.device;
  const { timeZone } = useAccount();
  const showToast = useToast();
  const permission = useCameraPermission();
  const [openOverlay, setOpenOverlay] = useState<'sources' | 'camera'>();
  const closeOverlay = () => setOpenOverlay(undefined);
  // The parent's state can change while the system picker is open.
  const latestOnPicked = useRef(onPicked);
  useEffect(() => void (latestOnPicked.current = onPicked));

  const picking = useAction(async (pick: () => Promise<TemporaryFile[]>) => {
    closeOverlay();
    const photoName = `${t('files.photo')} ${getDay(getNow(), timeZone)} ${getClockTime(getNow(), timeZone).replace(':', '.')}`;
    const files: PreparedFile[] = [];
    const messages: string[] = [];
    for (const { uri, name = photoName } of await pick()) {
      if (files.length >= maxCount) {
        media.deleteTemporaryFile(uri);
        messages.push(t('files.tooManyFiles', { name }));
        continue;
      }
      await prepareFile(session, { uri, name }).then(
        (file) => files.push(file),
        (error: unknown) => messages.push(`${name}: ${getErrorText(t, error)}`),
      );
    }
    if (messages.length > 0) showToast({ message: messages.join('\n'), isError: true });
    if (files.length > 0) await latestOnPicked.current(files);
  });

  const cameraOpening = useAction(async () => {
    // The sheet of sources explains a refusal and offers the alternatives.
    setOpenOverlay((await permission.requestPermission()) ? 'camera' : 'sources');
  });

  const overlays = (
    <>
      {openOverlay === 'camera' && (
        <CameraOverlay onPhoto={(photo) => picking.run(async () => [photo])} onClose={closeOverlay} />
      )}
      {openOverlay === 'sources' && (
        <Sheet title={t('files.addFile')} onClose={closeOverlay}>
          {permission.isBlocked && <CameraBlockedBanner />}
          <ListGroup>
            {!permission.isBlocked && (
              <ListItem
                title={t('files.takePhoto')}
                leading={<IconTile icon="camera-outline" />}
                onPress={cameraOpening.run}
              />
            )}
            <ListItem
              title={t('files.choosePhotos')}
              leading={<IconTile icon="images-outline" tone="info" />}
              onPress={() => picking.run(() => media.pickPhotos(maxCount))}
            />
            <ListItem
              title={t('files.chooseDocuments')}
              leading={<IconTile icon="document-outline" tone="violet" />}
              onPress={() => picking.run(() => media.pickDocuments(ACCEPTED_MIME_TYPES))}
            />
          </ListGroup>
          <Text variant="caption" color="foreground-muted" className="text-center">
            {t('files.limits')}
          </Text>
        </Sheet>
      )}
    </>
  );

  return {
    overlays,
    openSources: () => setOpenOverlay('sources'),
    openCamera: cameraOpening.run,
    isCameraBlocked: permission.isBlocked,
    isPreparing: picking.isRunning,
  };
}

export function CameraBlockedBanner() {
  const { t } = useTranslation();
  const device = useDevice();
  const settings = useAction(device.openSystemSettings);
  return (
    <Banner
      tone="neutral"
      icon="camera-outline"
      title={t('files.cameraBlockedTitle')}
      message={t('files.cameraBlockedMessage')}
      action={{ label: t('files.openSettings'), onPress: settings.run }}
    />
  );
}
