import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';
import { useFormat } from '@/i18n/use-format';

export function OutdatedTimesBanner({ fetchedAt }: { fetchedAt: string | undefined }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormat();
  const title = fetchedAt
    ? t('staff.timesAsOf', { time: formatDateTime(fetchedAt) })
    : t('staff.timesUnavailable');
  return <Banner tone="neutral" icon="cloud-offline-outline" title={title} />;
}
