import { useTranslation } from 'react-i18next';
import { isLive, type ContactInput, type Deal } from '@chulgo/domain';
import { serverNow } from '../../api/clock';
import { showToast } from '../../components/toast';
import { useOtherApp } from '../../components/useOtherApp';
import { useDevice } from '../../device';
import { contactQueued } from '../../store/contacts';
import { useAppDispatch } from '../../store/hooks';

/** Starts a call or a text, and notes it in a live deal's timeline. */
export function useContact() {
  const { t } = useTranslation();
  const open = useOtherApp();
  const device = useDevice();
  const dispatch = useAppDispatch();

  return async function contact(
    { id, stage, customerPhone }: Deal,
    kind: ContactInput['kind'],
  ) {
    if (!customerPhone) {
      showToast(t('customers.contact.erased'), 'error');
      return;
    }
    const started = await open(apps => apps[kind](customerPhone));
    if (started && isLive(stage)) {
      dispatch(
        contactQueued({
          id: device.randomUuid(),
          dealId: id,
          kind,
          startedAt: new Date(serverNow()).toISOString(),
        }),
      );
    }
  };
}
