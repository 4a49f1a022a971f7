import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '@/components/empty-state';
import { useDevice } from '@/device/device-context';
import { encodeBase64 } from '@/lib/base64';

import { clampZoom, ZoomBar } from './zoom-bar';

/** Fills a `Screen` with `layout="fill"` and no footer. Give it a new `key` for new bytes. */
export function PdfViewer({ bytes }: { bytes: Uint8Array }) {
  const { t } = useTranslation();
  const { PdfPages } = useDevice().media;
  const [zoom, setZoom] = useState(1);
  const [position, setPosition] = useState<{ pageNumber: number; pageCount: number }>();
  const [failure, setFailure] = useState<'password' | 'unreadable'>();
  const zoomBy = (factor: number) => setZoom((current) => clampZoom(current * factor));

  if (failure) {
    return (
      <EmptyState
        icon={failure === 'password' ? 'lock-closed-outline' : 'alert-circle-outline'}
        title={t(failure === 'password' ? 'files.pdfProtected' : 'files.unreadable')}
        message={t('files.openElsewhere')}
      />
    );
  }
  return (
    <>
      <View className="flex-1 bg-surface-muted">
        <PdfPages
          zoom={zoom}
          loadBase64={async () => encodeBase64(bytes)}
          onPinch={async (factor) => zoomBy(factor)}
          onPageChange={async (pageNumber, pageCount) => setPosition({ pageNumber, pageCount })}
          onError={async (reason) => setFailure(reason)}
        />
      </View>
      <ZoomBar label={position ? t('files.pagePosition', position) : t('common.loading')} onZoomBy={zoomBy} />
    </>
  );
}
