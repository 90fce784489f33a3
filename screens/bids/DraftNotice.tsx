import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../components/confirm';
import { FormNote } from './FormNote';

export function DraftNotice({ onDiscard }: { onDiscard(): void }) {
  const { t } = useTranslation();
  const confirm = useConfirm();

  async function discard() {
    const agreed = await confirm({
      title: t('bids.form.discardDraft'),
      confirm: t('common.discard'),
      cancel: t('common.keepEditing'),
      destructive: true,
    });
    if (agreed) {
      onDiscard();
    }
  }

  return (
    <FormNote
      note={t('bids.form.draftRestored')}
      title={t('common.discard')}
      onPress={discard}
    />
  );
}
