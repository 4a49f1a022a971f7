import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { ErrorBanner, NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { Card, ListGroup } from '@/components/card';
import { IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { ProgressBar } from '@/components/progress-bar';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useFormat } from '@/i18n/use-format';
import { useIsOnline, useSession } from '@/session/session-context';
import { useColors } from '@/theme/theme-provider';

import type { ExportOption } from './exports';

/** The expected size can be an estimate, so the bar fills only when the file is complete. */
const MAX_RUNNING_FRACTION = 0.98;

const iconsByKind: Record<ExportOption['kind'], IconName> = {
  entriesXlsx: 'grid-outline',
  entriesCsv: 'list-outline',
  recordPdf: 'document-text-outline',
  recordCsv: 'list-outline',
  recordArchive: 'albums-outline',
};

interface Progress {
  kind: ExportOption['kind'];
  receivedBytes: number;
  expectedBytes: number;
}

interface ExportSheetProps {
  title: string;
  options: ExportOption[];
  onClose(): void;
}

/** Downloads the chosen file and hands it to the phone's share sheet. Closing it meanwhile discards the file. */
export function ExportSheet({ title, options, onClose }: ExportSheetProps) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const [progress, setProgress] = useState<Progress>();
  const isOpen = useRef(true);
  useEffect(() => {
    isOpen.current = true;
    return () => void (isOpen.current = false);
  }, []);

  const share = useAction(
    async ({ kind, load }: ExportOption) => {
      setProgress({ kind, receivedBytes: 0, expectedBytes: 0 });
      const file = await load(session, (receivedBytes, expectedBytes) =>
        setProgress({ kind, receivedBytes, expectedBytes }),
      );
      if (!isOpen.current) return;
      await session.device.shareFile(file);
      onClose();
    },
    { showsErrorInPlace: true },
  );

  return (
    <Sheet title={title} onClose={onClose}>
      {share.isRunning && progress ? (
        <>
          <ProgressCard {...progress} />
          <Button label={t('common.cancel')} variant="outline" onPress={onClose} />
        </>
      ) : (
        <>
          {isOnline ? <ErrorBanner error={share.error} /> : <NeedsConnectionBanner />}
          <ListGroup>
            {options.map((option) => (
              <ListItem
                key={option.kind}
                title={t(`statements.exports.${option.kind}.title`)}
                subtitle={t(`statements.exports.${option.kind}.description`)}
                leading={<IconTile icon={iconsByKind[option.kind]} />}
                onPress={() => share.run(option)}
              />
            ))}
          </ListGroup>
          <Text variant="caption" color="foreground-muted" className="px-1">
            {t('statements.exportNote')}
          </Text>
        </>
      )}
    </Sheet>
  );
}

function ProgressCard({ kind, receivedBytes, expectedBytes }: Progress) {
  const { t } = useTranslation();
  const { formatFileSize } = useFormat();
  const title = t(`statements.exports.${kind}.title`);
  const fraction = expectedBytes > 0 ? Math.min(receivedBytes / expectedBytes, MAX_RUNNING_FRACTION) : 0;
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center justify-between gap-3">
        <Text weight="bold" className="shrink">
          {title}
        </Text>
        <ActivityIndicator color={useColors().primary} />
      </View>
      <ProgressBar fraction={fraction} label={title} />
      <Text variant="caption" color="foreground-muted" isTabular>
        {receivedBytes > 0
          ? t('statements.received', { size: formatFileSize(receivedBytes) })
          : t('statements.preparing')}
      </Text>
    </Card>
  );
}
