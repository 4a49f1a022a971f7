import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { useFormat } from '@/i18n/use-format';
import { useAccount } from '@/session/session-context';

import { useAssignedTasks, useDoneTasks, useOpenTasks } from './queries';
import { DUE_GROUPS, getDueGroup } from './rules';
import { TaskRow } from './task-row';

type Segment = 'open' | 'assigned' | 'done';

const DONE_PAGE_SIZE = 50;
const emptyIcons = {
  open: 'checkmark-done-outline',
  assigned: 'people-outline',
  done: 'checkbox-outline',
} as const;

export function TasksScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCoordinator, timeZone } = useAccount();
  const { today } = useFormat();
  const [segment, setSegment] = useState<Segment>('open');
  const [doneLimit, setDoneLimit] = useState(DONE_PAGE_SIZE);
  const queries = { open: useOpenTasks(), assigned: useAssignedTasks(), done: useDoneTasks(doneLimit) };
  const tasks = queries[segment].data ?? [];

  const segments: Segment[] = isCoordinator ? ['open', 'assigned', 'done'] : ['open', 'done'];
  const options = segments.map((value) => {
    const count = value === 'done' ? 0 : queries[value].data?.length;
    const label = t(`tasks.segments.${value}`);
    return { value, label: count ? `${label} ${count}` : label };
  });
  const sections =
    segment === 'done'
      ? [{ key: 'done', items: tasks }]
      : DUE_GROUPS.map((group) => ({
          key: group,
          header: <SectionHeader title={t(`tasks.due.${group}`)} />,
          items: tasks.filter((task) => getDueGroup(task, today, timeZone) === group),
        }));

  function loadMoreDoneTasks() {
    if (segment === 'done' && tasks.length === doneLimit) setDoneLimit(doneLimit + DONE_PAGE_SIZE);
  }

  return (
    <Screen
      title={t('navigation.tasks')}
      layout="fill"
      toolbar={<SegmentedControl<Segment> options={options} value={segment} onChange={setSegment} />}
      footer={
        <Button icon="add" label={t('tasks.new')} onPress={() => navigate('TaskEditor')} className="flex-1" />
      }
    >
      <CardList
        key={segment}
        sections={sections}
        renderItem={(task) => <TaskRow task={task} isGrouped />}
        onEndReached={loadMoreDoneTasks}
        empty={
          <QueryFallback query={queries[segment]}>
            <EmptyState
              icon={emptyIcons[segment]}
              title={t(`tasks.empty.${segment}.title`)}
              message={t(`tasks.empty.${segment}.message`)}
            />
          </QueryFallback>
        }
      />
    </Screen>
  );
}
