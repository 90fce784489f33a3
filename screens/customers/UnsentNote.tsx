import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useConfirm } from '../../components/confirm';
import { useNoteDraft, type NoteKind } from './useNoteDraft';

/** A deal can end while a note is half written. The words stay readable until they are discarded. */
export function UnsentNote({
  kind,
  dealId,
}: {
  kind: NoteKind;
  dealId: string;
}) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const draft = useNoteDraft(kind, dealId);
  const [text, setText] = useState(draft.saved?.text);

  async function discard() {
    if (
      await confirm({
        title: t('common.discardTitle'),
        confirm: t('common.discard'),
        destructive: true,
      })
    ) {
      draft.drop();
      setText(undefined);
    }
  }

  return text ? (
    <Banner
      tone="warning"
      title={t('customers.notes.unsent')}
      message={text}
      action={{ title: t('common.discard'), onPress: discard }}
    />
  ) : null;
}
