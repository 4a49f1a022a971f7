import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/empty-state';
import { useAccount } from '@/session/session-context';

export function EmptyFleet() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { isCoordinator } = useAccount();
  const addAction = {
    icon: 'add',
    label: t('fleet.vehicle.add'),
    onPress: () => navigate('VehicleEditor'),
  } as const;
  return (
    <EmptyState
      icon="car-outline"
      title={t('fleet.find.emptyTitle')}
      message={t(isCoordinator ? 'fleet.find.emptyCoordinatorMessage' : 'fleet.find.emptyMessage')}
      action={isCoordinator ? addAction : undefined}
    />
  );
}
