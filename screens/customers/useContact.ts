import { useTranslation } from 'react-i18next';
import { isLive, type ContactInput, type Deal } from '@chulgo/domain';
import { useLogContactMutation } from '../../api/deals';
import { failureIn } from '../../api/failure';
import { showToast } from '../../components/toast';
import { useOtherApp } from '../../components/useOtherApp';

/** Starts a call or a text, and notes it in a live deal's timeline. */
export function useContact() {
  const { t } = useTranslation();
  const open = useOtherApp();
  const [logContact] = useLogContactMutation();

  return async function contact(
    { id, stage, customerPhone }: Deal,
    kind: ContactInput['kind'],
  ) {
    if (!customerPhone) {
      showToast(t('customers.contact.erased'), 'error');
      return;
    }
    const started = await open(apps => apps[kind](customerPhone));
    if (
      started &&
      isLive(stage) &&
      failureIn(await logContact({ dealId: id, kind }))
    ) {
      showToast(t('customers.contact.notLogged'), 'error');
    }
  };
}
