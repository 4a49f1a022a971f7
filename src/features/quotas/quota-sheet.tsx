import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { ServiceQuota } from '@/api/schema';
import { Button } from '@/components/button';
import { ListGroup } from '@/components/card';
import { EmptyState } from '@/components/empty-state';
import { DetailRow } from '@/components/list-item';
import { Sheet } from '@/components/sheet';
import { formatDuration, joinParts } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

interface QuotaSheetProps {
  clientId: string;
  quota: ServiceQuota | undefined;
  onClose(): void;
}

export function QuotaSheet({ clientId, quota, onClose }: QuotaSheetProps) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();

  function openServiceRecord() {
    onClose();
    navigate('ServiceRecord', { clientId });
  }

  return (
    <Sheet
      title={t('quotas.approval')}
      onClose={onClose}
      footer={
        <Button
          label={t('quotas.openServiceRecord')}
          icon="document-text-outline"
          onPress={openServiceRecord}
          className="flex-1"
        />
      }
    >
      {quota ? (
        <QuotaTerms quota={quota} />
      ) : (
        <EmptyState
          isCompact
          icon="hourglass-outline"
          title={t('quotas.none')}
          message={t('quotas.noneDetail')}
        />
      )}
    </Sheet>
  );
}

function QuotaTerms({ quota }: { quota: ServiceQuota }) {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  return (
    <ListGroup>
      <DetailRow
        label={t('quotas.approvedHours')}
        value={t(`quotas.amounts.${quota.quotaPeriod}`, { duration: formatDuration(quota.quotaMinutes) })}
      />
      <DetailRow
        label={t('quotas.validity')}
        value={`${formatDay(quota.validFrom, 'long')} – ${formatDay(quota.validUntil, 'long')}`}
      />
      <DetailRow label={t('quotas.payer')} value={joinParts(quota.payerName, quota.payerReference)} />
      <DetailRow label={t('quotas.legalBasis')} value={quota.legalBasis} />
      <DetailRow
        label={t('quotas.billableActivities')}
        value={quota.billableActivities.map((activity) => t(`time.activities.${activity}`)).join(', ')}
      />
      {quota.roundingMinutes > 1 && (
        <DetailRow
          label={t('quotas.rounding')}
          value={t('quotas.roundedUp', { minutes: quota.roundingMinutes })}
        />
      )}
    </ListGroup>
  );
}
