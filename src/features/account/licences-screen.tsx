import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CardList } from '@/components/card-list';
import { ListItem } from '@/components/list-item';
import { Screen } from '@/components/screen';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';

import licences from './licences.json';

const sections = [{ key: 'licences', items: licences }];

export function LicencesScreen() {
  const { t } = useTranslation();
  const [selected, setSelected] = useState<(typeof licences)[number]>();
  return (
    <Screen title={t('account.licences')} layout="fill">
      <CardList
        sections={sections}
        renderItem={(item) => (
          <ListItem title={item.id} subtitle={item.licence} onPress={() => setSelected(item)} />
        )}
      />
      {selected && (
        <Sheet title={selected.id} onClose={() => setSelected(undefined)}>
          <Text variant="caption">{selected.text || selected.licence}</Text>
        </Sheet>
      )}
    </Screen>
  );
}
