import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/banner';

import { useOpenConcerns } from './queries';

/** One banner for each of a client's concerns that no coordinator has acknowledged. */
export function ConcernBanner({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return useOpenConcerns(clientId).data?.map((entry) => (
    <Banner
      key={entry.id}
      tone="danger"
      icon="warning"
      title={t('documentation.concern.openTitle')}
      message={entry.concernSummary}
      action={{
        label: t('documentation.openEntry'),
        onPress: () => navigate('Documentation', { id: entry.id }),
      }}
    />
  ));
}
