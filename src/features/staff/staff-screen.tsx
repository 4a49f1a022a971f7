import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { StaffStatus } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { IconButton, LinkButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SearchField } from '@/components/text-field';
import { usePendingApprovals } from '@/features/absences/queries';
import { usePool } from '@/features/pool/queries';
import { ConflictBanner } from '@/features/sync/conflict-banner';
import { SyncPill } from '@/features/sync/sync-pill';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { createSearchMatcher } from '@/lib/search';

import { OutdatedTimesBanner } from './outdated-times-banner';
import { useStaff, type StaffEntry } from './queries';
import { staffStatusTones } from './status';
import { StatusFilter } from './status-filter';

export function StaffScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { entries = [], query, isOutdated, timesFetchedAt } = useStaff();
  const [searchText, setSearchText] = useState('');
  const [status, setStatus] = useState<StaffStatus>();

  const isSearching = !!searchText.trim();
  const isMatch = createSearchMatcher(searchText);
  // The status filter is hidden during a search, so a search covers everyone.
  const items = entries.filter((entry) =>
    isSearching ? isMatch(entry.searchKey) : !status || entry.status === status,
  );
  const showEveryone = { label: t('staff.showEveryone'), onPress: () => setStatus(undefined) };
  const sectionHeader = (
    <SectionHeader
      title={status ? t(`staff.statuses.${status}`) : t('common.today')}
      trailing={status && <LinkButton {...showEveryone} />}
    />
  );

  return (
    <Screen
      title={t('navigation.staff')}
      layout="fill"
      actions={
        <>
          <SyncPill />
          <IconButton
            icon="calendar-outline"
            label={t('absences.team.title')}
            onPress={() => navigate('TeamAbsences')}
          />
        </>
      }
      toolbar={
        <SearchField value={searchText} onChange={setSearchText} placeholder={t('staff.searchPlaceholder')} />
      }
    >
      <CardList
        header={
          !isSearching && (
            <>
              <ConflictBanner />
              {isOutdated && <OutdatedTimesBanner fetchedAt={timesFetchedAt} />}
              <StatusFilter entries={entries} value={status} onChange={setStatus} />
              {!status && <CoordinationLinks />}
            </>
          )
        }
        sections={[{ key: 'staff', header: isSearching ? undefined : sectionHeader, items }]}
        renderItem={(entry) => <StaffRow entry={entry} />}
        empty={
          <QueryFallback query={query}>
            {isSearching ? (
              <EmptyState
                icon="search-outline"
                title={t('common.noResults')}
                message={t('staff.noResultsMessage')}
              />
            ) : (
              <EmptyState
                isCompact
                icon="people-outline"
                title={t('staff.nobodyWithStatus')}
                action={showEveryone}
              />
            )}
          </QueryFallback>
        }
      />
    </Screen>
  );
}

function CoordinationLinks() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { formatDateTime } = useFormat();
  const requestCount = usePendingApprovals().data?.length ?? 0;
  const poolItems = usePool().openItems ?? [];
  return (
    <ListGroup>
      <ListItem
        title={t('navigation.approvals')}
        subtitle={
          requestCount > 0
            ? t('staff.requestsWaiting', { count: requestCount })
            : t('absences.approvals.emptyTitle')
        }
        leading={<IconTile icon="checkmark-done-outline" tone="warning" />}
        onPress={() => navigate('Approvals')}
      />
      <ListItem
        title={t('navigation.pool')}
        subtitle={
          poolItems[0]
            ? t('staff.poolOpen', { count: poolItems.length, time: formatDateTime(poolItems[0].start) })
            : t('staff.poolEmpty')
        }
        leading={<IconTile icon="swap-horizontal-outline" tone="info" />}
        onPress={() => navigate('Pool')}
      />
    </ListGroup>
  );
}

function StaffRow({ entry: { id, displayName, role, status, monthMinutes } }: { entry: StaffEntry }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListItem
      title={displayName}
      subtitle={
        monthMinutes === undefined
          ? t(`roles.${role}`)
          : t('staff.hoursThisMonth', { hours: formatDuration(monthMinutes) })
      }
      leading={<Avatar name={displayName} />}
      trailing={<Pill tone={staffStatusTones[status]} label={t(`staff.statuses.${status}`)} />}
      onPress={() => navigate('StaffMember', { id })}
    />
  );
}
