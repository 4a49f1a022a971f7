import { useTranslation } from 'react-i18next';

import type { IconName } from '@/components/icon';
import type { Entity } from '@/database/entities';
import { useClientLookup } from '@/features/clients/queries';
import { getPlainText } from '@/features/documentation/rules/body-html';
import { joinParts, type Format } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { UnsentRecord } from '@/sync/outbox-items';

const iconsByEntity: Partial<Record<Entity, IconName>> = {
  absence: 'sunny-outline',
  assignment: 'calendar-outline',
  calendar_item: 'calendar-outline',
  contact: 'person-outline',
  documentation: 'document-text-outline',
  file_asset: 'image-outline',
  message: 'chatbubble-outline',
  notice: 'megaphone-outline',
  signature: 'pencil-outline',
  task: 'checkbox-outline',
  thread: 'chatbubbles-outline',
  time_entry: 'timer-outline',
  vehicle: 'car-outline',
  vehicle_booking: 'car-outline',
};

interface RecordDescription {
  subtitle?: string;
  /** What the user wrote. It stays readable here even when its client has left the phone. */
  typedText?: string;
}

function joinLines(...lines: (string | undefined)[]): string {
  return lines.filter(Boolean).join('\n');
}

function describeRecord({ entity, record }: UnsentRecord, format: Format): RecordDescription {
  if (!record) return {};
  switch (entity) {
    case 'absence':
      return {
        subtitle: format.formatDayRange(record.startDate, record.endDate),
        typedText: joinLines(record.note, record.handoverNote),
      };
    case 'assignment':
      return {
        subtitle: format.formatDateTimeRange(record.start, record.end),
        typedText: joinLines(record.poolReason, record.handoverNote),
      };
    case 'calendar_item':
      return { subtitle: format.formatDateTimeRange(record.start, record.end), typedText: record.title };
    case 'contact':
      return { subtitle: record.name, typedText: joinLines(record.relation, record.phone, record.email) };
    case 'documentation':
      return {
        subtitle: format.formatDateTimeRange(record.occurredAt, record.endedAt),
        typedText: joinLines(
          record.participants,
          getPlainText(record.bodyHtml ?? ''),
          record.concernSummary,
          record.correctionReason,
        ),
      };
    case 'file_asset':
      return { subtitle: joinParts(record.name, format.formatFileSize(record.sizeBytes)) };
    case 'message':
      return { typedText: record.text };
    case 'notice':
      return { subtitle: record.title, typedText: record.body };
    case 'signature':
      return { subtitle: joinParts(record.signerName, format.formatDateTime(record.signedAt)) };
    case 'task':
    case 'thread':
      return { subtitle: record.title };
    case 'time_entry':
      return { subtitle: format.formatDateTimeRange(record.start, record.end), typedText: record.note };
    case 'vehicle':
      return { subtitle: joinParts(record.label, record.plate) };
    case 'vehicle_booking':
      return { subtitle: format.formatDateTimeRange(record.start, record.end), typedText: record.purpose };
    default:
      return {};
  }
}

export function useChangeSummary(unsent: UnsentRecord) {
  const { t } = useTranslation();
  const format = useFormat();
  const findClient = useClientLookup();
  const { record, entity, isDeletion, savedAt } = unsent;
  const { subtitle, typedText } = describeRecord(unsent, format);
  const client = findClient(record && 'clientId' in record ? record.clientId : undefined);
  return {
    icon: iconsByEntity[entity] ?? 'sync-outline',
    title: joinParts(t(`sync.entities.${entity}`), client?.name),
    subtitle: joinParts(
      isDeletion && t('sync.deletion'),
      subtitle ?? t('sync.savedAt', { time: format.formatDateTime(savedAt) }),
    ),
    typedText: isDeletion ? undefined : typedText,
  };
}
