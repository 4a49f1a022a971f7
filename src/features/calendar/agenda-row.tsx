import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { PendingMark, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { agendaStyles, useOpenAgendaItem, type AgendaItem } from './agenda-item';

interface AgendaRowProps {
  item: AgendaItem;
  /** For a list that is not grouped by day. An item that passes midnight always shows its days. */
  showsDay?: boolean;
  /** Whose item it is, for a list of several users. */
  userName?: string;
}

/** A row of a ListGroup or a CardList that opens its record. */
export function AgendaRow({ item, showsDay, userName }: AgendaRowProps) {
  const { t } = useTranslation();
  const { formatDateTimeRange, formatTimeRange } = useFormat();
  const { timeZone } = useAccount();
  const openItem = useOpenAgendaItem();
  const needsDay = showsDay || getDay(item.start, timeZone) !== getDay(item.end, timeZone);
  const time = (needsDay ? formatDateTimeRange : formatTimeRange)(item.start, item.end);
  const doneMark = item.isDone && <Pill tone="primary" label={t('calendar.statuses.done')} />;
  return (
    <ListItem
      title={item.title}
      subtitle={joinParts(item.kind !== 'absence' && time, item.kindLabel)}
      leading={<IconTile {...agendaStyles[item.kind]} />}
      trailing={item.isPending ? <PendingMark /> : doneMark}
      onPress={() => openItem(item)}
    >
      {!!userName && (
        <Text variant="caption" weight="bold" color="foreground-muted">
          {userName}
        </Text>
      )}
    </ListItem>
  );
}
