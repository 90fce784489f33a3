import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectHasUnsent, signOut } from '../store/signOut';
import { useConfirm } from './confirm';

/** Asks first, with a warning if something on this phone has not been sent. */
export function useSignOut() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const confirm = useConfirm();
  const hasUnsent = useAppSelector(selectHasUnsent);
  return async () => {
    const agreed = await confirm({
      title: t('auth.signOut.title'),
      message: hasUnsent ? t('auth.signOut.unsent') : undefined,
      confirm: t('auth.signOut.action'),
      destructive: hasUnsent,
    });
    if (agreed) {
      await dispatch(signOut());
    }
  };
}
