import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { StatementFinding, TimeEntry } from '@/api/schema';
import { Banner, ErrorBanner, NeedsConnectionBanner } from '@/components/banner';
import { Button } from '@/components/button';
import { CardList } from '@/components/card-list';
import { EmptyState } from '@/components/empty-state';
import { Pill } from '@/components/pill';
import { QueryFallback } from '@/components/query-state';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { SectionHeader } from '@/components/section-header';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAccount, useIsOnline, useSession } from '@/session/session-context';
import { useUserName } from '@/session/users';

import { blocksSubmission, FindingRow, iconsByFindingKind, type Finding } from './finding-row';
import { useHasMonthEnded } from './manager-actions';
import { submitStatement, type StatementKey } from './mutations';
import { useStatement, useUnsentEntries } from './queries';
import { useStatementDetail } from './server-queries';

function mergeFindings(serverFindings: StatementFinding[], unsentEntries: TimeEntry[]): Finding[] {
  return [
    ...serverFindings.map((finding) => ({ ...finding, id: `${finding.timeEntryId} ${finding.docId}` })),
    ...unsentEntries.map(({ id, clientId, start, end }) => ({
      kind: 'unsent_entry' as const,
      id,
      clientId,
      start,
      end,
    })),
  ];
}

export function CheckScreen({ route }: RouteProps<'StatementCheck'>) {
  return <StatementCheck {...route.params} />;
}

/** The step before Submit. It is a screen of its own, so that each fix returns to it. */
export function StatementCheck({ userId, month }: StatementKey) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { user, timeZone } = useAccount();
  const showToast = useToast();
  const monthName = useFormat().formatMonth(month);
  const userName = useUserName()(userId);
  const isOnline = useIsOnline();
  const hasMonthEnded = useHasMonthEnded(month);
  const isOpen = (useStatement(userId, month).data?.status ?? 'open') === 'open';
  const detailQuery = useStatementDetail(userId, month);
  const detail = detailQuery.data;
  const findings = mergeFindings(detail?.findings ?? [], useUnsentEntries(userId, month));
  const isBlocked = findings.some(blocksSubmission);

  const submit = useAction(
    async () => {
      await submitStatement(session, { userId, month }, timeZone);
      session.device.playHaptic('success');
      showToast({ message: t('statements.submitted', { month: monthName }) });
      navigation.goBack();
    },
    { showsErrorInPlace: true },
  );

  const sections = (Object.keys(iconsByFindingKind) as Finding['kind'][]).map((kind) => {
    const items = findings.filter((finding) => finding.kind === kind);
    const count = (
      <Pill label={String(items.length)} tone={items.some(blocksSubmission) ? 'danger' : 'neutral'} />
    );
    return {
      key: kind,
      items,
      header: <SectionHeader variant="overline" title={t(`statements.findings.${kind}`)} trailing={count} />,
    };
  });

  function renderVerdict() {
    if (!isOnline) return <NeedsConnectionBanner message={t('statements.checkNeedsConnection')} />;
    if (!isOpen || findings.length === 0) return null;
    return isBlocked ? (
      <Banner tone="danger" title={t('statements.blockedTitle')} message={t('statements.blockedMessage')} />
    ) : (
      <Banner
        tone="info"
        icon="information-circle"
        title={t('statements.warningsTitle')}
        message={t('statements.submitConsequence')}
      />
    );
  }

  return (
    <Screen
      title={t('statements.checkTitle')}
      layout="fill"
      toolbar={submit.error ? <ErrorBanner error={submit.error} /> : undefined}
      footer={
        isOpen && (
          <Button
            label={t(
              findings.length > 0 && !isBlocked ? 'statements.submitAnyway' : 'statements.confirmSubmit',
            )}
            isDisabled={!isOnline || !detail || isBlocked}
            isLoading={submit.isRunning}
            onPress={submit.run}
            className="flex-1"
          />
        )
      }
    >
      <CardList
        sections={sections}
        renderItem={(finding) => <FindingRow finding={finding} userId={userId} month={month} />}
        header={
          <>
            <Text color="foreground-muted" isTabular>
              {joinParts(
                userId !== user.id && userName,
                monthName,
                detail && t('time.hours', { duration: formatDuration(detail.totalMinutes) }),
              )}
            </Text>
            {renderVerdict()}
            {isOpen && !hasMonthEnded && (
              <Banner
                icon="time"
                title={t('statements.notEndedTitle')}
                message={t('statements.notEndedMessage')}
              />
            )}
          </>
        }
        empty={
          isOnline ? (
            <QueryFallback query={detailQuery}>
              <EmptyState
                icon="checkmark-done-outline"
                title={t('statements.completeTitle')}
                message={isOpen ? t('statements.submitConsequence') : undefined}
              />
            </QueryFallback>
          ) : undefined
        }
      />
    </Screen>
  );
}
