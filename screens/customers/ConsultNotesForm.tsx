import { zodResolver } from '@hookform/resolvers/zod';
import { useImperativeHandle, useRef, type Ref } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { dealPatchSchema, type Deal } from '@chulgo/domain';
import { useUpdateDealMutation } from '../../api/deals';
import { showToast } from '../../components/toast';
import { useSubmit } from '../../components/useSubmit';
import { NoteField } from './NoteField';
import { useNoteDraft } from './useNoteDraft';

export interface NotesHandle {
  /** Saves what was typed, and resolves to whether nothing is left unsaved. */
  save(): Promise<boolean>;
}

interface Props {
  deal: Deal;
  onSaved?(): void;
  ref?: Ref<NotesHandle>;
}

const schema = dealPatchSchema.pick({ consultNotes: true });

/** Starts from the draft or the saved notes. Key it by the saved notes, so that it follows them. */
export function ConsultNotesForm({ deal, onSaved, ref }: Props) {
  const { t } = useTranslation();
  const draft = useNoteDraft('consultation', deal.id);
  const [update] = useUpdateDealMutation();
  const form = useForm({
    resolver: zodResolver(schema),
    defaultValues: { consultNotes: draft.saved?.text ?? deal.consultNotes },
  });
  const typed = useWatch({ control: form.control, name: 'consultNotes' });
  const lastSaved = useRef<string | undefined>(deal.consultNotes);
  const isSaved = () => form.getValues('consultNotes') === lastSaved.current;

  const submit = useSubmit(form, async notes => {
    await update({ dealId: deal.id, ...notes }).unwrap();
    lastSaved.current = typed;
    // Typing may have gone on while the answer was on its way.
    if (isSaved()) {
      draft.drop();
      showToast(t('customers.notes.saved'));
      onSaved?.();
    }
  });

  useImperativeHandle(ref, () => ({
    save: async () => isSaved() || submit().then(isSaved),
  }));

  return (
    <NoteField
      control={form.control}
      name="consultNotes"
      label={t('customers.notes.consultation')}
      placeholder={t('customers.notes.consultationExample')}
      onChangeText={text =>
        text.trim() === deal.consultNotes ? draft.drop() : draft.save({ text })
      }
      action={{
        title: t('common.save'),
        label: t('customers.notes.save'),
        disabled: !onSaved && typed?.trim() === deal.consultNotes,
        onPress: submit,
      }}
    />
  );
}
