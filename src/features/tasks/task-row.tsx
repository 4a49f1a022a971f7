import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Task } from '@/api/schema';
import { joinClasses } from '@/components/class-names';
import { Icon } from '@/components/icon';
import { MAX_TITLE_FONT_SCALE } from '@/components/list-item';
import { PendingMark, Pill } from '@/components/pill';
import { Text } from '@/components/text';
import { useHasLargeText } from '@/components/use-has-large-text';
import type { Cached } from '@/database/read-records';
import { useClientLookup } from '@/features/clients/queries';
import { joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { getDueGroup } from './rules';
import { useToggleTask } from './use-toggle-task';

interface TaskRowProps {
  task: Cached<'task'>;
  /** For a list that belongs to one client. */
  hidesClient?: boolean;
  /** For a list whose section headers name the due group: the row then shows the date or time. */
  isGrouped?: boolean;
}

/** A row of a ListGroup or CardList. The circle checks the task off, and the rest opens it. */
export function TaskRow({ task, hidesClient, isGrouped = false }: TaskRowProps) {
  const { navigate } = useNavigation();
  const hasLargeText = useHasLargeText();
  const toggleTask = useToggleTask();
  const client = useClientLookup()(task.clientId);
  const subtitle = joinParts(!hidesClient && client?.name, useAssignmentText(task));
  return (
    <View className="min-h-14 flex-row">
      <Pressable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        onPress={() => toggleTask(task)}
        className="justify-center pl-3.5 pr-2.5 active:opacity-50"
      >
        <Icon
          name={task.done ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={task.done ? 'primary' : 'foreground-muted'}
        />
      </Pressable>
      <Pressable
        role="button"
        onPress={() => navigate('TaskEditor', { id: task.id })}
        className={joinClasses(
          'flex-1 flex-row items-center gap-2 py-3 pr-4 active:opacity-60',
          hasLargeText && 'flex-wrap',
        )}
      >
        <View className={hasLargeText ? 'w-full' : 'flex-1'}>
          <Text
            weight="bold"
            color={task.done ? 'foreground-muted' : 'foreground'}
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {task.title}
          </Text>
          {!!subtitle && (
            <Text variant="caption" color="foreground-muted">
              {subtitle}
            </Text>
          )}
        </View>
        {task.isPending && <PendingMark />}
        <DueLabel task={task} isGrouped={isGrouped} />
      </Pressable>
    </View>
  );
}

function useAssignmentText(task: Task): string | undefined {
  const { t } = useTranslation();
  const { user } = useAccount();
  const getUserName = useUserName();
  if (task.forCoordinators) return t('tasks.allCoordinators');
  if (task.userId !== user.id) return t('tasks.assignedTo', { name: getUserName(task.userId) });
  return task.assignedBy && t('tasks.assignedBy', { name: getUserName(task.assignedBy) });
}

function DueLabel({ task, isGrouped }: { task: Task; isGrouped: boolean }) {
  const { t } = useTranslation();
  const { timeZone } = useAccount();
  const format = useFormat();
  const instant = task.done ? task.doneAt : task.dueAt;
  if (!instant) return null;

  const day = getDay(instant, timeZone);
  const group = task.done ? undefined : getDueGroup(task, format.today, timeZone);
  if (group === 'overdue')
    return (
      <Pill
        tone="danger"
        label={isGrouped ? format.formatRelativeDay(day, 'short') : t('tasks.due.overdue')}
      />
    );
  if (group === 'today')
    return <Pill tone="warning" label={isGrouped ? format.formatTime(instant) : t('tasks.due.today')} />;
  return (
    <Text variant="caption" color="foreground-muted" isTabular>
      {isGrouped && group === 'tomorrow'
        ? format.formatTime(instant)
        : format.formatRelativeDay(day, group === 'nextDays' ? 'weekdayAbbreviation' : 'short')}
    </Text>
  );
}
