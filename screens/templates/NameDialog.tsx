import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { limits, templateSchema, type TemplatePatch } from '@chulgo/domain';
import { FormDialog } from '../../components/FormDialog';
import { TextField } from '../../components/TextField';
import { useSaveTemplate } from './useSaveTemplate';

const resolver = zodResolver(templateSchema.pick({ name: true }));

interface Props {
  title: string;
  /** Left out, a new template is made. */
  templateId?: string;
  fields: TemplatePatch;
  onClose(): void;
}

/** Asks for a name, and saves `fields` under it. */
export function NameDialog({ title, templateId, fields, onClose }: Props) {
  const { t } = useTranslation();
  const { save, wording } = useSaveTemplate(templateId);
  const form = useForm({
    resolver,
    defaultValues: { name: fields.name ?? '' },
  });
  return (
    <FormDialog
      form={form}
      title={title}
      confirm={t('common.save')}
      wording={wording}
      onSubmit={({ name }) => save({ ...fields, name })}
      onClose={onClose}
    >
      <TextField
        control={form.control}
        name="name"
        label={t('templates.name')}
        limit={limits.name}
        autoFocus
      />
    </FormDialog>
  );
}
