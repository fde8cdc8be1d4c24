import { useTranslation } from 'react-i18next';

import { useDeviceServices } from './use-device-services';
import { useShowToast } from './use-toast';

export function usePhoneCall(): (phoneNumber: string) => void {
  const { t } = useTranslation();
  const { callPhoneNumber } = useDeviceServices();
  const showToast = useShowToast();
  return (phoneNumber) => {
    callPhoneNumber(phoneNumber).catch(() =>
      showToast({ message: t('errors.call', { phoneNumber }) }),
    );
  };
}
