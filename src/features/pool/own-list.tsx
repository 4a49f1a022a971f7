import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { SectionHeader } from '@/components/section-header';
import type { Cached } from '@/database/read-records';
import { useNow } from '@/device/device-context';
import { MAX_ENTRY_MINUTES } from '@/features/calendar/entry-times';
import { useFormat } from '@/i18n/use-format';
import { addMinutes, getDayStart, getEpochMs } from '@/lib/dates';
import { useRecords } from '@/session/queries';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { PoolCard } from './pool-card';
import { usePool } from './queries';
import { TakeOverButtons } from './take-over';

/** The user's releases that nobody has taken, then their upcoming assignments. */
export function OwnList() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, timeZone } = useAccount();
  const { today } = useFormat();
  const nowMs = useNow().getTime();
  const { ownReleases = [] } = usePool();
  const startsFrom = addMinutes(getDayStart(today, timeZone), -MAX_ENTRY_MINUTES);
  const query = useRecords('assignment', { userId: user.id, startsFrom });
  // The two queries finish apart, so a release can be in both for a moment.
  const upcoming = (query.data ?? []).filter(
    ({ id, status, end }) =>
      status === 'scheduled' && getEpochMs(end) > nowMs && !ownReleases.some((release) => release.id === id),
  );
  return (
    <CardList
      layout="separate"
      sections={[
        { key: 'released', header: <SectionHeader title={t('pool.releasedSection')} />, items: ownReleases },
        { key: 'upcoming', header: <SectionHeader title={t('pool.upcomingSection')} />, items: upcoming },
      ]}
      renderItem={(item) => <OwnCard assignment={item} />}
      empty={
        <QueryFallback query={query}>
          <EmptyState
            icon="calendar-clear-outline"
            title={t('pool.noOwnTitle')}
            message={t('pool.noOwnMessage')}
            action={{
              label: t('calendar.newTitles.assignment'),
              icon: 'add',
              onPress: () => navigate('AssignmentEditor'),
            }}
          />
        </QueryFallback>
      }
    />
  );
}

function OwnCard({ assignment }: { assignment: Cached<'assignment'> }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const recipientName = useUserName()(assignment.coverRecipientId);
  if (assignment.status === 'pooled') {
    return (
      <PoolCard
        assignment={assignment}
        status={
          <Pill
            tone="warning"
            label={
              recipientName ? t('pool.waitingFor', { name: recipientName }) : t('calendar.statuses.pooled')
            }
          />
        }
        buttons={<TakeOverButtons assignment={assignment} size="small" />}
      />
    );
  }
  return (
    <PoolCard
      assignment={assignment}
      status={assignment.releasedBy && <Pill tone="info" label={t('pool.cover')} />}
      buttons={
        <Button
          label={t('pool.release')}
          size="small"
          variant="outline"
          onPress={() => navigate('ReleaseAssignment', { id: assignment.id })}
        />
      }
    />
  );
}
