import { Avatar } from '@/components/avatar';
import type { SelectOption } from '@/components/select-field';
import { useUsers } from '@/session/users';

export function useStaffOptions(): SelectOption<string>[] {
  return (useUsers().data?.activeUsers ?? []).map(({ id, displayName }) => ({
    value: id,
    label: displayName,
    leading: <Avatar name={displayName} size={36} />,
  }));
}
