import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatPhone, profileInputSchema, type Me } from '@chulgo/domain';
import { useFormDraft } from '../../store/useFormDraft';

const formSchema = profileInputSchema
  .pick({ specialtyBrands: true, intro: true, dealership: true, phone: true })
  .required();

const draftSchema = z.object({
  specialtyBrands: z.array(z.string()),
  intro: z.string(),
  dealership: z.string(),
  phone: z.string(),
});

export function useProfileForm(me: Me) {
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      specialtyBrands: me.specialtyBrands,
      intro: me.intro,
      dealership: me.dealership,
      phone: formatPhone(me.phone),
    },
  });
  useFormDraft(form, 'profile', draftSchema);
  return form;
}
