import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import * as z from 'zod';
import { limits, reasonInputSchema } from '@chulgo/domain';
import { useFormDraft } from '../store/useFormDraft';
import { layout } from '../styles';
import { Chip } from './Chip';
import type { Question } from './Dialog';
import { FormDialog } from './FormDialog';
import { TextField } from './TextField';

const draftSchema = z.object({ reason: z.string() });

interface Props extends Question {
  /** Names the decision and whom it is about, so that an interrupted reason returns only there. */
  draftKey: string;
  /** Usual reasons. A tap puts one in the field, where it can be edited. */
  suggestions?: string[];
  onSubmit(reason: string): Promise<unknown>;
  onClose(): void;
}

export function ReasonDialog({
  draftKey,
  suggestions,
  onSubmit,
  ...dialog
}: Props) {
  const { t } = useTranslation();
  const form = useForm({
    resolver: zodResolver(reasonInputSchema),
    defaultValues: { reason: '' },
  });
  useFormDraft(form, `reason/${draftKey}`, draftSchema);

  function suggest(reason: string) {
    const typed = form.getValues('reason').trim();
    const keepsOwnWords = typed !== '' && !suggestions?.includes(typed);
    form.setValue('reason', keepsOwnWords ? `${typed}\n${reason}` : reason, {
      shouldValidate: true,
    });
  }

  return (
    <FormDialog
      {...dialog}
      form={form}
      onSubmit={({ reason }) => onSubmit(reason)}
    >
      {suggestions && (
        <View style={layout.wrap}>
          {suggestions.map(reason => (
            <Chip key={reason} label={reason} onPress={() => suggest(reason)} />
          ))}
        </View>
      )}
      <TextField
        control={form.control}
        name="reason"
        label={t('common.reason')}
        limit={limits.comment}
        multiline
      />
    </FormDialog>
  );
}
