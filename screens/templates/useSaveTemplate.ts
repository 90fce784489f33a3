import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { limits, type TemplateInput } from '@chulgo/domain';
import {
  useCreateTemplateMutation,
  useUpdateTemplateMutation,
} from '../../api/templates';
import { showToast } from '../../components/toast';
import { useDevice } from '../../device';

/** Changes the template with this id, or else creates one, however many tries that takes. */
export function useSaveTemplate(id?: string) {
  const { t } = useTranslation();
  const device = useDevice();
  const [create] = useCreateTemplateMutation();
  const [update] = useUpdateTemplateMutation();
  const newId = useRef<string>(undefined);

  async function createOnce(fields: TemplateInput) {
    const isRetry = newId.current !== undefined;
    newId.current ??= device.randomUuid();
    const template = { ...fields, id: newId.current };
    await create(template).unwrap();
    // A try whose answer was lost may have saved values that have changed since.
    if (isRetry) {
      await update(template).unwrap();
    }
  }

  async function save(fields: TemplateInput) {
    await (id ? update({ ...fields, id }).unwrap() : createOnce(fields));
    showToast(t('templates.saved'));
  }

  return {
    save,
    wording: { conflict: t('templates.tooMany', { limit: limits.templates }) },
  };
}
