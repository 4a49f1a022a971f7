import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Assignment, Candidate } from '@/api/schema';
import { Avatar } from '@/components/avatar';
import { ErrorBanner, NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SectionHeader } from '@/components/section-header';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { formatDuration } from '@/i18n/format';
import { useRecord } from '@/session/queries';
import { useIsOnline, useSession } from '@/session/session-context';

import { assignAssignment } from './mutations';
import { PoolCard } from './pool-card';
import { useCandidates } from './queries';

const AVAILABILITIES = ['free', 'busy', 'absent'] as const;

export function AssignScreen({ route, navigation }: RouteProps<'AssignAssignment'>) {
  const { t } = useTranslation();
  const query = useRecord('assignment', route.params.id);
  if (query.data) return <CandidatePicker assignment={query.data} onAssigned={navigation.goBack} />;
  return (
    <Screen leading="close" title={t('pool.assign')}>
      <QueryFallback query={query} />
    </Screen>
  );
}

function CandidatePicker({ assignment, onAssigned }: { assignment: Assignment; onAssigned(): void }) {
  const { t } = useTranslation();
  const session = useSession();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const candidates = useCandidates(assignment.id);
  const [wasPooled] = useState(assignment.status === 'pooled');
  const [selected, setSelected] = useState<Candidate>();

  const assign = useAction(
    async (candidate: Candidate) => {
      await assignAssignment(session, assignment.id, candidate.userId, wasPooled);
      showToast({ message: t('pool.assigned', { name: candidate.displayName }) });
      onAssigned();
    },
    { showsErrorInPlace: true },
  );

  const sections = AVAILABILITIES.map((availability) => ({
    key: availability,
    header: <SectionHeader variant="overline" title={t(`pool.availabilities.${availability}`)} />,
    items: (candidates.data ?? [])
      .filter(
        (candidate) => candidate.availability === availability && candidate.userId !== assignment.ownerId,
      )
      .map((candidate) => ({ ...candidate, id: candidate.userId })),
  }));
  return (
    <Screen
      layout="fill"
      leading="close"
      title={t(wasPooled ? 'pool.assign' : 'pool.reassign')}
      toolbar={assign.error && <ErrorBanner error={assign.error} />}
      footer={
        <Button
          label={selected ? t('pool.assignTo', { name: selected.displayName }) : t('pool.chooseColleague')}
          isDisabled={!selected || !isOnline}
          isLoading={assign.isRunning}
          onPress={() => selected && assign.run(selected)}
          className="flex-1"
        />
      }
    >
      <CardList
        sections={sections}
        header={
          <>
            <PoolCard isStatic assignment={assignment} />
            {!isOnline && <NeedsConnectionBanner message={t('pool.assignOffline')} />}
          </>
        }
        empty={isOnline ? <QueryFallback query={candidates} /> : undefined}
        renderItem={(candidate) => (
          <ListItem
            title={candidate.displayName}
            subtitle={t('pool.plannedThatWeek', { duration: formatDuration(candidate.plannedMinutes) })}
            leading={<Avatar name={candidate.displayName} />}
            trailing={candidate.knowsClient && <Pill tone="primary" label={t('pool.knowsClient')} />}
            isSelected={candidate.userId === selected?.userId}
            onPress={candidate.availability === 'absent' ? undefined : () => setSelected(candidate)}
          />
        )}
      />
    </Screen>
  );
}
