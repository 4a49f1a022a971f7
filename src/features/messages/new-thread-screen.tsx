import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/card';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Screen } from '@/components/screen';
import type { RouteProps } from '@/components/screen-definitions';
import { useAction } from '@/components/use-action';
import { useSession } from '@/session/session-context';

import { ColleagueList } from './colleague-list';
import { getDirectThreadId } from './direct-thread';

export function NewThreadScreen({ navigation }: RouteProps<'NewThread'>) {
  const { t } = useTranslation();
  const session = useSession();
  const opening = useAction(async (colleagueId: string) =>
    navigation.replace('Thread', { id: await getDirectThreadId(session, colleagueId), colleagueId }),
  );
  return (
    <Screen title={t('messages.newMessage')} leading="close" layout="fill">
      <ColleagueList
        header={
          <ListGroup>
            <ListItem
              title={t('messages.newGroup')}
              leading={<IconTile icon="people-outline" />}
              onPress={() => navigation.replace('NewGroup')}
            />
          </ListGroup>
        }
        onPress={opening.run}
      />
    </Screen>
  );
}
