import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '@/components/button';
import { HeroCard, ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { useNow } from '@/device/device-context';
import { useOpenAgendaItem, type AgendaItem } from '@/features/calendar/agenda-item';
import { CallSheet } from '@/features/clients/call-sheet';
import { getClientAddress } from '@/features/clients/contact-links';
import { useClientLookup } from '@/features/clients/queries';
import { useExternalApps } from '@/features/clients/use-external-apps';
import { StartTimerButton } from '@/features/time/start-timer-button';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay, getMinutesBetween, truncateToMinute } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { ChooseTimerButton } from './choose-timer-button';
import { HeroHeading } from './hero-heading';

const MAX_COUNTDOWN_MINUTES = 90;

/** "Now", "in 19 min" or the day. `isDue` means that a timer started now belongs to the item. */
function useStartStatus(item: AgendaItem): { text: string; isDue: boolean } {
  const { t } = useTranslation();
  const { today, formatRelativeDay } = useFormat();
  const day = getDay(item.start, useAccount().timeZone);
  const minutes = getMinutesBetween(truncateToMinute(useNow()), item.start);
  if (minutes <= 0) return { text: t('dashboard.now'), isDue: true };
  if (minutes <= MAX_COUNTDOWN_MINUTES) return { text: t('dashboard.inMinutes', { minutes }), isDue: true };
  return { text: formatRelativeDay(day), isDue: day === today };
}

export function NextAppointmentCard({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const { formatTimeRange } = useFormat();
  const { openMaps } = useExternalApps();
  const openItem = useOpenAgendaItem();
  const client = useClientLookup()(item.clientId);
  const status = useStartStatus(item);
  const [isCalling, setIsCalling] = useState(false);
  const isAssignment = item.entity === 'assignment';
  const address = client && getClientAddress(client);
  return (
    <HeroCard className="gap-3.5">
      <Pressable role="button" onPress={() => openItem(item)} className="active:opacity-70">
        <HeroHeading
          label={joinParts(t('dashboard.nextAppointment'), status.text)}
          title={item.title}
          detail={joinParts(
            isAssignment ? item.kindLabel : client?.name,
            formatTimeRange(item.start, item.end),
            client?.street,
          )}
        />
      </Pressable>
      <View className="flex-row items-center gap-2">
        {client && status.isDue ? (
          <StartTimerButton
            clientId={client.id}
            assignmentId={isAssignment ? item.id : undefined}
            variant="accent"
            className="flex-1"
          />
        ) : (
          <ChooseTimerButton clientId={client?.id} />
        )}
        {!!address && (
          <IconButton
            icon="navigate-outline"
            variant="onHero"
            label={t('dashboard.route')}
            onPress={() => openMaps(address)}
          />
        )}
        {client && (
          <IconButton
            icon="call-outline"
            variant="onHero"
            label={t('clients.call')}
            onPress={() => setIsCalling(true)}
          />
        )}
      </View>
      {isCalling && client && <CallSheet client={client} onClose={() => setIsCalling(false)} />}
    </HeroCard>
  );
}

/** Takes the card's place below a running timer. */
export function NextAppointmentRow({ item }: { item: AgendaItem }) {
  const { t } = useTranslation();
  const { today, formatTime, formatDateTime } = useFormat();
  const openItem = useOpenAgendaItem();
  const isToday = getDay(item.start, useAccount().timeZone) === today;
  return (
    <ListGroup>
      <ListItem
        title={joinParts((isToday ? formatTime : formatDateTime)(item.start), item.title)}
        subtitle={joinParts(t('dashboard.nextAppointment'), item.entity === 'assignment' && item.kindLabel)}
        leading={<IconTile icon="calendar-outline" tone="info" />}
        onPress={() => openItem(item)}
      />
    </ListGroup>
  );
}
