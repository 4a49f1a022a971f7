import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { Button, IconButton, useStackedButtonClasses } from '@/components/button';
import { HeroCard, ListGroup } from '@/components/card';
import { joinClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { AddressRow } from '@/features/clients/address-row';
import { SafetyNote } from '@/features/clients/call-sheet';
import { getClientAddress } from '@/features/clients/contact-links';
import type { ListedClient } from '@/features/clients/queries';
import { StartTimerButton } from '@/features/time/start-timer-button';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getMinutesBetween } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

import { canEditEntry, type Entry } from './entry';

interface EntryHeroProps {
  entry: Entry;
  overline: string;
  title: string;
  status?: string;
}

export function EntryHero({ entry, overline, title, status }: EntryHeroProps) {
  const { t } = useTranslation();
  const { formatDateTimeRange } = useFormat();
  const { start, end, seriesId, isPending } = entry.record;
  return (
    <HeroCard className="gap-1.5">
      <Text variant="overline" color="accent">
        {overline}
      </Text>
      <Text role="heading" variant="subtitle" color="on-hero">
        {title}
      </Text>
      <View className="flex-row items-center gap-2">
        <Icon name="time-outline" size={17} color="on-hero-muted" />
        <Text color="on-hero-muted" className="shrink">
          {formatDateTimeRange(start, end)}
        </Text>
      </View>
      <View className="mt-1.5 flex-row flex-wrap gap-2">
        {!!status && <Pill tone="onHero" label={status} />}
        <Pill tone="onHero" label={`${formatDuration(getMinutesBetween(start, end))} h`} />
        {!!seriesId && <Pill tone="onHero" icon="repeat" label={t('calendar.partOfSeries')} />}
        {isPending && <Pill tone="onHero" icon="cloud-upload-outline" label={t('common.notSentYet')} />}
      </View>
    </HeroCard>
  );
}

/** The link to the client's file, the way there, and what to know before a visit. */
export function ClientSection({ client }: { client: ListedClient }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <>
      <SafetyNote client={client} />
      <ListGroup>
        <ListItem
          title={client.name}
          subtitle={t('calendar.openFile', { fileNumber: client.fileNumber })}
          leading={<Avatar name={client.name} />}
          onPress={() => navigate('ClientFile', { id: client.id })}
        />
        {!!getClientAddress(client) && <AddressRow client={client} />}
      </ListGroup>
    </>
  );
}

/** Renders nothing for who may not edit `entry`. */
export function EditEntryButton({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  if (!canEditEntry(entry, useAccount().user)) return null;
  const routeName = entry.entity === 'assignment' ? 'AssignmentEditor' : 'CalendarItemEditor';
  return (
    <IconButton
      icon="create-outline"
      label={t('common.edit')}
      onPress={() => navigate(routeName, { id: entry.record.id })}
    />
  );
}

/** The footer of the user's own visit or appointment with a client. */
export function VisitButtons({ clientId, assignmentId }: { clientId: string; assignmentId?: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const stackedClasses = useStackedButtonClasses();
  return (
    <>
      <StartTimerButton clientId={clientId} assignmentId={assignmentId} className="flex-1" />
      <View className={joinClasses('flex-1', stackedClasses)}>
        <Button
          label={t('calendar.document')}
          onPress={() => navigate('DocumentationEditor', { clientId, assignmentId })}
        />
      </View>
    </>
  );
}
