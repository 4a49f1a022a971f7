import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { ListGroup } from '@/components/card';
import { IconTile, type IconName } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Pill } from '@/components/pill';
import { Screen } from '@/components/screen';
import { useUnreadMessageCount } from '@/features/messages/queries';
import { useUnreadNoticeCount } from '@/features/notices/queries';
import { usePool } from '@/features/pool/queries';
import { joinParts } from '@/i18n/format';
import { useAccount } from '@/session/session-context';
import type { Tone } from '@/theme/tokens';

interface MenuItemProps {
  title: string;
  icon: IconName;
  tone: Tone;
  badge?: React.ReactNode;
  onPress(): void;
}

function MenuItem({ title, icon, tone, badge, onPress }: MenuItemProps) {
  return (
    <ListItem
      title={title}
      leading={<IconTile icon={icon} tone={tone} size={36} />}
      trailing={badge}
      hasChevron
      onPress={onPress}
    />
  );
}

export function MoreScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { user, organisation, isCoordinator, isManager } = useAccount();
  const unreadMessageCount = useUnreadMessageCount();
  const unreadNoticeCount = useUnreadNoticeCount();
  const poolCount = usePool().openItems?.length ?? 0;
  return (
    <Screen title={t('navigation.more')}>
      <ListGroup>
        <ListItem
          title={user.displayName}
          subtitle={joinParts(t(`roles.${user.role}`), organisation.name)}
          leading={<Avatar name={user.displayName} size={50} />}
          onPress={() => navigate('Profile')}
        />
      </ListGroup>
      <ListGroup>
        <MenuItem
          title={t('navigation.messages')}
          icon="chatbubbles-outline"
          badge={unreadMessageCount > 0 && <Pill tone="danger" label={String(unreadMessageCount)} />}
          tone="primary"
          onPress={() => navigate('Messages')}
        />
        <MenuItem
          title={t('navigation.notices')}
          icon="megaphone-outline"
          badge={unreadNoticeCount > 0 && <Pill tone="danger" label={String(unreadNoticeCount)} />}
          tone="info"
          onPress={() => navigate('Notices')}
        />
        <MenuItem
          title={t('navigation.tasks')}
          icon="checkbox-outline"
          tone="violet"
          onPress={() => navigate('Tasks')}
        />
      </ListGroup>
      <ListGroup>
        {isCoordinator && (
          <MenuItem
            title={t('navigation.time')}
            icon="timer-outline"
            tone="primary"
            onPress={() => navigate('TimeTracking')}
          />
        )}
        <MenuItem
          title={t('navigation.absences')}
          icon="sunny-outline"
          tone="warning"
          onPress={() => navigate('Absences')}
        />
        <MenuItem
          title={t('navigation.pool')}
          icon="swap-horizontal-outline"
          badge={
            poolCount > 0 && <Pill tone="info" label={t('navigation.openCount', { count: poolCount })} />
          }
          tone="info"
          onPress={() => navigate('Pool')}
        />
        <MenuItem
          title={t('navigation.fleet')}
          icon="car-outline"
          tone="violet"
          onPress={() => navigate('Fleet')}
        />
        <MenuItem
          title={t('navigation.statements')}
          icon="receipt-outline"
          tone="primary"
          onPress={() => (isManager ? navigate('StatementOverview') : navigate('Statement'))}
        />
      </ListGroup>
      <ListGroup>
        <MenuItem
          title={t('navigation.settings')}
          icon="settings-outline"
          tone="neutral"
          onPress={() => navigate('Settings')}
        />
      </ListGroup>
    </Screen>
  );
}
