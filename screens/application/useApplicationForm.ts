import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';
import { applicantSchema, formatPhone } from '@chulgo/domain';
import { useSubmitApplicationMutation } from '../../api/account';
import { useSubmit } from '../../components/useSubmit';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';
import { addUpload, retryUpload } from '../../store/uploadQueue';
import { selectUploads } from '../../store/uploads';
import { useFormDraft } from '../../store/useFormDraft';

const draftSchema = z.object({
  name: z.string(),
  phone: z.string(),
  dealership: z.string(),
  brandAffiliation: z.string(),
});

/** The photo that goes with the details is the one just picked, else one that failed to upload, else the one on file. */
export function useApplicationForm(onSubmitted: () => void) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const me = useAppSelector(selectMe);
  const upload = useAppSelector(selectUploads).find(
    ({ target }) => target.kind === 'idCard',
  );
  const [submitApplication] = useSubmitApplicationMutation();
  const [picked, setPicked] = useState<string>();
  const onFile = me?.idCardPath;

  const known = upload?.target.kind === 'idCard' ? upload.target.applicant : me;
  const form = useForm({
    resolver: zodResolver(applicantSchema),
    defaultValues: known
      ? {
          name: known.name,
          phone: formatPhone(known.phone),
          dealership: known.dealership,
          brandAffiliation: known.brandAffiliation,
        }
      : undefined,
  });
  useFormDraft(form, 'application', draftSchema);

  const submit = useSubmit(form, async applicant => {
    const target = { kind: 'idCard', applicant } as const;
    const withNewPhoto = picked
      ? addUpload({ uri: picked, target })
      : upload && retryUpload(upload.id, target);
    if (withNewPhoto) {
      // The upload takes the picked file over, and shows its own failure.
      setPicked(undefined);
      const failure = await dispatch(withNewPhoto);
      if (failure?.fields) {
        throw failure;
      }
      if (!failure) {
        onSubmitted();
      }
    } else if (onFile) {
      await submitApplication({ ...applicant, idCardPath: onFile }).unwrap();
      onSubmitted();
    } else {
      form.setError('root', { message: t('application.photoMissing') });
    }
  });

  function pick([uri]: string[]) {
    setPicked(uri);
    form.clearErrors('root');
  }

  return { form, picked, upload, onFile, pick, submit };
}
