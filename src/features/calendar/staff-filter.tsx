import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, ChipRow } from '@/components/chip';
import { SelectSheet } from '@/components/select-field';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { useStaffOptions } from './staff-options';

interface StaffFilterProps {
  /** Undefined is the whole team. */
  userId: string | undefined;
  onChange(userId: string | undefined): void;
}

export function StaffFilter({ userId, onChange }: StaffFilterProps) {
  const { t } = useTranslation();
  const ownId = useAccount().user.id;
  const options = useStaffOptions();
  const colleagueName = useUserName()(userId === ownId ? undefined : userId);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <ChipRow>
      <Chip label={t('calendar.mine')} isSelected={userId === ownId} onPress={() => onChange(ownId)} />
      <Chip
        label={t('calendar.everyone')}
        isSelected={userId === undefined}
        onPress={() => onChange(undefined)}
      />
      <Chip
        icon="person-outline"
        label={colleagueName || t('calendar.staffMember')}
        isSelected={!!colleagueName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <SelectSheet
          title={t('calendar.staffMember')}
          options={options}
          value={userId}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </ChipRow>
  );
}
