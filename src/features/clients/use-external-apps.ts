import { useTranslation } from 'react-i18next';

import { useToast } from '@/components/toast';
import { useDevice } from '@/device/device-context';

import { getMailUrl, getPhoneUrl } from './contact-links';

/** Opens the phone's dialler, mail and maps apps, and says so when there is none. */
export function useExternalApps() {
  const { t } = useTranslation();
  const device = useDevice();
  const showToast = useToast();

  async function reportMissingApp(opening: Promise<void>) {
    try {
      await opening;
    } catch {
      showToast({ message: t('clients.noApp'), isError: true });
    }
  }

  return {
    callPhone: (phone: string) => void reportMissingApp(device.openUrl(getPhoneUrl(phone))),
    writeMail: (email: string) => void reportMissingApp(device.openUrl(getMailUrl(email))),
    openMaps: (address: string) => void reportMissingApp(device.openAddressInMaps(address)),
  };
}
