import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { SectionHeader } from '@/components/section-header';
import { useOpenTasks } from '@/features/tasks/queries';
import { TaskRow } from '@/features/tasks/task-row';

const MAX_TASK_COUNT = 5;

export function TasksSection() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tasks = useOpenTasks().data;
  if (!tasks) return null;
  return (
    <>
      <SectionHeader
        title={t('dashboard.openTasks')}
        trailing={<LinkButton label={t('common.seeAll')} onPress={() => navigate('Tasks')} />}
      />
      <ListGroup>
        {tasks.slice(0, MAX_TASK_COUNT).map((task) => (
          <TaskRow key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <ListItem
            title={t('dashboard.noTasks')}
            subtitle={t('dashboard.addTask')}
            leading={<IconTile icon="add" />}
            onPress={() => navigate('TaskEditor')}
          />
        )}
      </ListGroup>
    </>
  );
}
