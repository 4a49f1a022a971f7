import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { MonthStatement, StatementFinding } from '@/api/schema';
import { Banner } from '@/components/banner';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { getDay } from '@/lib/dates';
import { useAccount } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { HoursCard } from './hours-card';
import type { StatementKey } from './mutations';
import { useUnsentEntries } from './queries';
import { StatusPill } from './status-pill';
import type { Totals } from './totals';

export function StatementSummary({
  statement,
  totals,
}: {
  statement: MonthStatement | null;
  totals: Totals;
}) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const { timeZone } = useAccount();
  const getUserName = useUserName();
  const { totalMinutes, billableMinutes, otherMinutes, roundingMinutes } = totals;
  const changedAt = statement?.lockedAt ?? statement?.submittedAt;
  return (
    <>
      <HoursCard
        label={t('statements.totalHours')}
        minutes={totalMinutes}
        status={<StatusPill status={statement?.status ?? 'open'} />}
        fraction={(totalMinutes - otherMinutes) / totalMinutes}
        caption={joinParts(
          t('statements.billable', { duration: formatDuration(billableMinutes) }),
          t('statements.other', { duration: formatDuration(otherMinutes) }),
        )}
        notes={[
          roundingMinutes > 0 && t('statements.rounding', { duration: formatDuration(roundingMinutes) }),
          changedAt &&
            t(statement?.lockedAt ? 'statements.lockedOn' : 'statements.submittedOn', {
              day: formatDay(getDay(changedAt, timeZone), 'short'),
              name: getUserName(statement?.lockedBy ?? statement?.submittedBy),
            }),
        ]}
      />
      {!!statement?.reopenReason && (
        <Banner
          tone="info"
          icon="arrow-undo"
          title={t('statements.reopenedTitle')}
          message={statement.reopenReason}
        />
      )}
    </>
  );
}

/** Names the most important result of the check and leads to all of them. */
export function FindingsBanner({ userId, month, findings }: StatementKey & { findings: StatementFinding[] }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const unsentCount = useUnsentEntries(userId, month).length;
  const undocumentedCount = findings.filter(
    ({ kind }) => kind === 'documentation_missing' || kind === 'documentation_not_final',
  ).length;
  if (unsentCount + findings.length === 0) return null;

  function getTitle(): string {
    if (unsentCount > 0) return t('statements.unsentCount', { count: unsentCount });
    if (undocumentedCount > 0) return t('statements.undocumentedCount', { count: undocumentedCount });
    return t('statements.findingCount', { count: findings.length });
  }

  return (
    <Banner
      title={getTitle()}
      action={{ label: t('statements.review'), onPress: () => navigate('StatementCheck', { userId, month }) }}
    />
  );
}
