import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { Task } from '@/api/schema';
import { useClientLookup } from '@/features/clients/queries';
import { useAccount } from '@/session/session-context';
import { useUsers } from '@/session/users';

/** `buildTask` lays valid values over the current `task`, at the revision at which the edit began. */
export function useTaskForm(task: Task) {
  const { t } = useTranslation();
  const { user } = useAccount();
  const getClient = useClientLookup();
  const usersById = useUsers().data?.usersById;
  const [revision] = useState(task.revision);
  const storedAssigneeId = task.forCoordinators ? undefined : task.userId;

  function canAssigneeReadClient({ assigneeId, clientId }: { assigneeId?: string; clientId?: string }) {
    const isUnchanged = assigneeId === storedAssigneeId && clientId === task.clientId;
    if (isUnchanged || !assigneeId || !clientId) return true;
    return (
      usersById?.get(assigneeId)?.role !== 'caseworker' ||
      !!getClient(clientId)?.assignedUserIds.includes(assigneeId)
    );
  }

  // react-hook-form replaces an undefined value with the default, so null stands for "none".
  const optionalText = z
    .string()
    .nullable()
    .transform((text) => text?.trim() || undefined);
  const schema = z
    .object({
      title: z.string().trim().min(1, t('common.required')),
      note: optionalText,
      dueAt: optionalText,
      clientId: optionalText,
      assigneeId: optionalText,
    })
    .refine(canAssigneeReadClient, { path: ['assigneeId'], error: t('errors.assignee_without_access') });
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      title: task.title,
      note: task.note ?? '',
      dueAt: task.dueAt ?? null,
      clientId: task.clientId ?? null,
      assigneeId: storedAssigneeId ?? null,
    },
  });

  function buildTask({ assigneeId, ...values }: z.output<typeof schema>): Task {
    const isReassigned = !!assigneeId && assigneeId !== storedAssigneeId;
    const assignment = isReassigned && {
      userId: assigneeId,
      assignedBy: assigneeId === user.id ? undefined : user.id,
      forCoordinators: false,
    };
    return { ...task, ...values, ...assignment, revision };
  }

  return { form, buildTask };
}
