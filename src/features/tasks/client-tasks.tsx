import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { LinkButton } from '@/components/button';
import { Card, ListGroup } from '@/components/card';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';

import { useClientTasks } from './queries';
import { TaskRow } from './task-row';

/** The section of a client file with everybody's open tasks for that client. */
export function ClientTasks({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const tasks = useClientTasks(clientId).data;
  if (!tasks) return null;
  return (
    <View className="gap-3">
      <SectionHeader
        title={t('tasks.openTasks')}
        trailing={<LinkButton label={t('tasks.new')} onPress={() => navigate('TaskEditor', { clientId })} />}
      />
      {tasks.length > 0 ? (
        <ListGroup>
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} hidesClient />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Text color="foreground-muted">{t('tasks.empty.open.title')}</Text>
        </Card>
      )}
    </View>
  );
}
