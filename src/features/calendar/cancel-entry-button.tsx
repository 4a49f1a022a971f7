import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useToast } from '@/components/toast';
import { useAction } from '@/components/use-action';
import { useOfferBookingCancellation } from '@/features/fleet/cancel-bookings-offer';
import { useAccount, useSession } from '@/session/session-context';

import { canCancelEntry, getEntryKind, useFollowingEntries, type Entry } from './entry';
import { cancelEntries } from './mutations';

/** Asks, cancels one date or the rest of its series, and closes the screen. It renders nothing for who may not cancel. */
export function CancelEntryButton({ entry }: { entry: Entry }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const session = useSession();
  const { user } = useAccount();
  const showToast = useToast();
  const offerBookingCancellation = useOfferBookingCancellation();
  const following = useFollowingEntries(entry).filter((later) => canCancelEntry(later, user));
  const [isOpen, setIsOpen] = useState(false);
  const title = t(`calendar.cancelTitles.${getEntryKind(entry)}`);

  const cancel = useAction(async (entries: Entry[]) => {
    setIsOpen(false);
    await cancelEntries(session, entries);
    navigation.goBack();
    for (const { entity, record } of entries) {
      await offerBookingCancellation(
        entity === 'assignment' ? { assignmentId: record.id } : { calendarItemId: record.id },
      );
    }
    showToast({ message: t('calendar.cancelled') });
  });

  if (!canCancelEntry(entry, user)) return null;
  return (
    <>
      <Button label={title} variant="danger" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onClose={() => setIsOpen(false)}>
          <Text color="foreground-muted" className="pb-2">
            {t('calendar.cancelMessage')}
          </Text>
          <Button
            label={following.length > 0 ? t('calendar.onlyThisOne') : title}
            variant="danger"
            onPress={() => cancel.run([entry])}
          />
          {following.length > 0 && (
            <Button
              label={t('calendar.cancelFollowing', { count: following.length })}
              variant="danger"
              onPress={() => cancel.run([entry, ...following])}
            />
          )}
          <Button label={t('calendar.keep')} variant="outline" onPress={() => setIsOpen(false)} />
        </Sheet>
      )}
    </>
  );
}
