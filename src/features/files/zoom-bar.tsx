import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '@/components/button';
import { useContentBottomPadding } from '@/components/screen';
import { Text } from '@/components/text';

const MAX_ZOOM = 5;
const ZOOM_STEP = 1.5;

export function clampZoom(zoom: number): number {
  'worklet';
  return Math.min(Math.max(zoom, 1), MAX_ZOOM);
}

/** Zooms without a pinch, for one hand and for screen readers. */
export function ZoomBar({ label, onZoomBy }: { label?: string; onZoomBy(factor: number): void }) {
  const { t } = useTranslation();
  const paddingBottom = useContentBottomPadding();
  return (
    <View
      className="flex-row items-center gap-3 border-t border-border bg-surface px-4 pt-3"
      style={{ paddingBottom }}
    >
      <IconButton icon="remove" label={t('files.zoomOut')} onPress={() => onZoomBy(1 / ZOOM_STEP)} />
      <Text variant="caption" weight="bold" isTabular aria-live="polite" className="flex-1 text-center">
        {label}
      </Text>
      <IconButton icon="add" label={t('files.zoomIn')} onPress={() => onZoomBy(ZOOM_STEP)} />
    </View>
  );
}
