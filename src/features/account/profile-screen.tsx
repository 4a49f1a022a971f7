import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Avatar } from '@/components/avatar';
import { ListGroup } from '@/components/card';
import { DetailRow } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { Text } from '@/components/text';
import { formatDuration } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { addDays, getWeekStart } from '@/lib/dates';
import { useAccount } from '@/session/session-context';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { today, formatDay, formatNumber } = useFormat();
  const { user, organisation } = useAccount();
  const { employment } = user;
  const formatWeekday = (weekday: number) =>
    formatDay(addDays(getWeekStart(today), weekday - 1), 'weekdayAbbreviation');
  return (
    <Screen title={t('account.profile')}>
      <View className="items-center gap-2 pb-2">
        <Avatar name={user.displayName} size={84} />
        <Text variant="subtitle" className="text-center">
          {user.displayName}
        </Text>
        <Pill tone="primary" label={t(`roles.${user.role}`)} />
      </View>
      <ListGroup>
        <DetailRow label={t('account.organisation')} value={organisation.name} />
        <DetailRow label={t('account.organisationCode')} value={organisation.code} />
        {employment && <DetailRow label={t('account.username')} value={employment.username} />}
        {employment?.email && <DetailRow label={t('account.email')} value={employment.email} />}
      </ListGroup>
      {employment && (
        <ListGroup>
          <DetailRow
            label={t('account.weeklyHours')}
            value={`${formatDuration(employment.weeklyMinutes)} h`}
          />
          <DetailRow
            label={t('account.workingDays')}
            value={[...employment.workingWeekdays].sort().map(formatWeekday).join(', ')}
          />
          <DetailRow label={t('account.annualLeave')} value={formatNumber(employment.annualLeaveDays)} />
        </ListGroup>
      )}
      <Text variant="caption" color="foreground-muted" className="text-center">
        {t('account.keptByOrganisation')}
      </Text>
    </Screen>
  );
}
