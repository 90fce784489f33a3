import { zodResolver } from '@hookform/resolvers/zod';
import { useRef } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { limits, noteInputSchema } from '@chulgo/domain';
import { useAddNoteMutation } from '../../api/deals';
import { Button } from '../../components/Button';
import { FormFailure } from '../../components/FormFailure';
import { TextField } from '../../components/TextField';
import { useSubmit } from '../../components/useSubmit';
import { useDevice } from '../../device';
import { layout } from '../../styles';
import { useNoteDraft } from './useNoteDraft';

export function NewNoteForm({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const device = useDevice();
  const draft = useNoteDraft('note', dealId);
  const [addNote, { isLoading }] = useAddNoteMutation();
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
    <View style={layout.stack}>
      <TextField
        control={form.control}
        name="text"
        label={t('customers.notes.label')}
        limit={typed === '' ? undefined : limits.notes}
        placeholder={t('customers.notes.example')}
        multiline
        onChangeText={keep}
      />
      <FormFailure control={form.control} />
      {typed !== '' && (
        <Button
          kind="secondary"
          compact
          title={t('customers.notes.add')}
          loading={isLoading}
          onPress={submit}
        />
      )}
    </View>
  );
}
