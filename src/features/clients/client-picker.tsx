import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import type { FieldProps } from '@/components/field';
import { SelectField, SelectSheet, type SelectOption } from '@/components/select-field';
import { useAccount } from '@/session/session-context';

import { useClients } from './queries';

/** The user's own clients come first and closed ones last. */
function useClientOptions(): SelectOption<string>[] {
  const { t } = useTranslation();
  const userId = useAccount().user.id;
  const clients = useClients().data?.clients;
  return useMemo(() => {
    const rankedClients = (clients ?? []).map((client) => ({
      client,
      rank: client.status === 'closed' ? 2 : client.assignedUserIds.includes(userId) ? 0 : 1,
    }));
    return rankedClients
      .sort((a, b) => a.rank - b.rank)
      .map(({ client }) => ({
        value: client.id,
        label: client.name,
        description:
          client.status === 'closed' ? `${client.fileNumber} · ${t('clients.closed')}` : client.fileNumber,
        leading: <Avatar name={client.name} size={36} />,
      }));
  }, [clients, userId, t]);
}

export function ClientSheet({
  title,
  onSelect,
  onClose,
}: {
  title: string;
  onSelect(clientId: string): void;
  onClose(): void;
}) {
  const { t } = useTranslation();
  return (
    <SelectSheet
      title={title}
      options={useClientOptions()}
      emptyTitle={t('clients.emptyTitle')}
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

interface ClientFieldProps extends Omit<FieldProps, 'label'> {
  value: string | undefined;
  onChange(clientId: string | undefined): void;
  isOptional?: boolean;
  isDisabled?: boolean;
}

export function ClientField({ isOptional, ...props }: ClientFieldProps) {
  const { t } = useTranslation();
  const clientOptions: SelectOption<string | undefined>[] = useClientOptions();
  const options = isOptional
    ? [{ value: undefined, label: t('clients.noClient') }, ...clientOptions]
    : clientOptions;
  return (
    <SelectField
      label={t('clients.client')}
      icon="person-outline"
      options={options}
      emptyTitle={t('clients.emptyTitle')}
      {...props}
    />
  );
}
