import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, IconButton } from '@/components/button';
import { HeroCard } from '@/components/card';
import { useClients } from '@/features/clients/queries';
import { useAccount } from '@/session/session-context';

import { ChooseTimerButton } from './choose-timer-button';
import { HeroHeading } from './hero-heading';
import { useIsNewUser } from './queries';

/** The hero card without a timer or an appointment. It welcomes a new user and names the next useful action. */
export function IdleCard() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { organisation, isCoordinator } = useAccount();
  const clients = useClients().data?.clients ?? [];
  const isNewUser = useIsNewUser().data;
  const hasClients = clients.some((client) => client.status === 'active');
  const waitingKey = isCoordinator
    ? 'dashboard.idle.noClientsInOrganisation'
    : 'dashboard.idle.noClientsAssigned';
  return (
    <HeroCard className="gap-3.5">
      <HeroHeading
        label={isNewUser ? organisation.name : t('dashboard.nextAppointment')}
        title={t(isNewUser ? 'dashboard.idle.welcome' : 'dashboard.idle.nothingPlanned')}
        detail={t(hasClients ? 'dashboard.idle.startVisit' : waitingKey)}
      />
      <View className="flex-row items-center gap-2">
        {hasClients ? (
          <ChooseTimerButton />
        ) : (
          <Button
            label={t('dashboard.idle.messageTeam')}
            icon="chatbubbles-outline"
            variant="accent"
            onPress={() => navigate('NewThread')}
            className="flex-1"
          />
        )}
        <IconButton
          icon="calendar-outline"
          variant="onHero"
          label={t('dashboard.idle.plan')}
          onPress={() => navigate(hasClients ? 'AssignmentEditor' : 'CalendarItemEditor')}
        />
      </View>
    </HeroCard>
  );
}
