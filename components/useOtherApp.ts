import { useTranslation } from 'react-i18next';
import { useDevice } from '../device';
import type { OtherApps } from '../device/otherApps';
import { showToast } from './toast';

/** `open(apps => apps.call(phone))` resolves to whether an app took it, and says so if none did. */
export function useOtherApp() {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  return (launch: (apps: OtherApps) => Promise<void>) =>
    launch(otherApps).then(
      () => true,
      () => {
        showToast(t('errors.noApp'), 'error');
        return false;
      },
    );
}
