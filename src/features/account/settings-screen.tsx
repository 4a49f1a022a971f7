import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Card, ListGroup } from '@/components/card';
import { Field } from '@/components/field';
import { IconTile } from '@/components/icon';
import { ListItem } from '@/components/list-item';
import { Screen } from '@/components/screen';
import { SectionHeader } from '@/components/section-header';
import { SegmentedControl } from '@/components/segmented-control';
import { Text } from '@/components/text';
import { useAction } from '@/components/use-action';
import { useDevice } from '@/device/device-context';
import { NotificationSettings } from '@/features/notifications/notification-settings';
import { SyncStatusPill } from '@/features/sync/sync-pill';
import { savePreferences, usePreferences, type Preferences } from '@/session/preferences';

import { useSignOut } from './use-sign-out';

export function SettingsScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const device = useDevice();
  const signOut = useSignOut();
  return (
    <Screen title={t('navigation.settings')}>
      <AppearanceCard />
      <ListGroup>
        <NotificationSettings />
        <ListItem
          title={t('sync.title')}
          leading={<IconTile icon="sync-outline" size={36} />}
          trailing={<SyncStatusPill />}
          hasChevron
          onPress={() => navigate('Sync')}
        />
      </ListGroup>
      <SectionHeader title={t('account.security')} variant="overline" />
      <ListGroup>
        <ListItem
          title={t('account.changePassword')}
          leading={<IconTile icon="key-outline" tone="warning" size={36} />}
          onPress={() => navigate('ChangePassword')}
        />
        <ListItem
          title={t('account.devices')}
          leading={<IconTile icon="phone-portrait-outline" tone="info" size={36} />}
          onPress={() => navigate('Devices')}
        />
      </ListGroup>
      <ListGroup>
        <ListItem
          title={t('account.licences')}
          leading={<IconTile icon="document-text-outline" tone="neutral" size={36} />}
          onPress={() => navigate('Licences')}
        />
      </ListGroup>
      <Button label={t('account.signOut')} icon="log-out-outline" variant="danger" onPress={signOut} />
      <Text variant="caption" color="foreground-muted" className="text-center">
        Fallbuch · {t('account.version', { version: device.info.appVersion })}
      </Text>
    </Screen>
  );
}

function AppearanceCard() {
  const { t } = useTranslation();
  const device = useDevice();
  const { language, theme } = usePreferences();
  const save = useAction((changes: Partial<Preferences>) =>
    savePreferences(device.preferenceStorage, changes),
  ).run;
  return (
    <Card className="gap-3.5">
      <Field label={t('account.language')}>
        <SegmentedControl
          value={language}
          onChange={(value) => save({ language: value })}
          options={[
            { value: 'system', label: t('account.system') },
            { value: 'de', label: 'Deutsch' },
            { value: 'en', label: 'English' },
          ]}
        />
      </Field>
      <Field label={t('account.theme')}>
        <SegmentedControl
          value={theme}
          onChange={(value) => save({ theme: value })}
          options={[
            { value: 'system', label: t('account.system') },
            { value: 'light', label: t('account.themeLight') },
            { value: 'dark', label: t('account.themeDark') },
          ]}
        />
      </Field>
    </Card>
  );
}
