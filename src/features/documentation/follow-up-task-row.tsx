import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';

export function FollowUpTaskRow({ clientId }: { clientId: string }) {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  return (
    <ListItem
      title={t('documentation.followUpTask')}
      leading={<IconTile icon="checkbox-outline" tone="info" />}
      onPress={() => navigate('TaskEditor', { clientId })}
    />
  );
}
