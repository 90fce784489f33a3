import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useConfirm } from './confirm';

/** Asks before a screen with unsaved changes is left. Returns a way to go back unasked, for after a save. */
export function useLeaveGuard(unsaved: boolean) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const mayLeave =
      saved.current ||
      (await confirm({
        title: t('common.discardTitle'),
        message: t('common.discardDetail'),
        confirm: t('common.discard'),
        cancel: t('common.keepEditing'),
        destructive: true,
      }));
    if (mayLeave) {
      navigation.dispatch(data.action);
    }
  });

  return function leaveSaved() {
    saved.current = true;
    navigation.goBack();
  };
}
