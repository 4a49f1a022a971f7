import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { SelectField } from '@/components/select-field';
import { useUserName, useUsers } from '@/session/users';

interface AssigneeFieldProps {
  /** Undefined while all coordinators share the task. */
  value: string | undefined;
  error?: string;
  onChange(userId: string | undefined): void;
}

export function AssigneeField({ value, ...props }: AssigneeFieldProps) {
  const { t } = useTranslation();
  const users = useUsers().data?.activeUsers ?? [];
  // The options omit a deactivated assignee, so the placeholder names them.
  const placeholder = useUserName()(value) || t('tasks.allCoordinators');
  return (
    <SelectField
      {...props}
      label={t('tasks.assignee')}
      icon="people-outline"
      placeholder={placeholder}
      value={value}
      options={users.map((user) => ({
        value: user.id,
        label: user.displayName,
        description: t(`roles.${user.role}`),
        leading: <Avatar name={user.displayName} size={36} />,
      }))}
    />
  );
}
