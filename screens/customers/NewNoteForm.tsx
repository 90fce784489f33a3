import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { noteInputSchema } from '@chulgo/domain';
import { useAddNoteMutation } from '../../api/deals';
import { useSubmit } from '../../components/useSubmit';
import { useDevice } from '../../device';
import { NoteField } from './NoteField';
import { useNoteDraft } from './useNoteDraft';

export function NewNoteForm({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const device = useDevice();
  const draft = useNoteDraft('note', dealId);
  const [addNote] = useAddNoteMutation();
  const form = useForm({
    resolver: zodResolver(noteInputSchema),
    defaultValues: { text: draft.saved?.text ?? '' },
  });
  const typed = useWatch({ control: form.control, name: 'text' });
  // The id stays with these exact words, so that a retry after a lost answer adds them once.
  const noteId = useRef(draft.saved?.id);

  function keep(text: string) {
    noteId.current = undefined;
    return text === '' ? draft.drop() : draft.save({ text });
  }

  const submit = useSubmit(
    form,
    async ({ text }) => {
      const id = (noteId.current ??= device.randomUuid());
      draft.save({ id, text: typed });
      await addNote({ dealId, id, text }).unwrap();
      if (noteId.current === id) {
        form.reset({ text: '' });
        keep('');
      }
    },
    { conflict: t('customers.notes.full') },
  );

  return (
    <NoteField
      control={form.control}
      name="text"
      label={t('customers.notes.label')}
      placeholder={t('customers.notes.example')}
      onChangeText={keep}
      action={{
        title: t('customers.notes.addShort'),
        label: t('customers.notes.add'),
        disabled: typed === '',
        onPress: submit,
      }}
    />
  );
}
