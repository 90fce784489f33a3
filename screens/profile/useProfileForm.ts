import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { formatPhone, profileInputSchema, type Me } from '@chulgo/domain';
import { useAppStore } from '../../store/hooks';
import { selectApprovedDealerId } from '../../store/session';
import { useDraft } from '../../store/useDraft';

const formSchema = profileInputSchema
  .pick({ specialtyBrands: true, intro: true, dealership: true, phone: true })
  .required();

const draftSchema = z.object({
  specialtyBrands: z.array(z.string()),
  intro: z.string(),
  dealership: z.string(),
  phone: z.string(),
});

/** What is typed outlasts a closed app or an ended session, until the dealer saves or discards it. */
export function useProfileForm(me: Me) {
  const store = useAppStore();
  const draft = useDraft('profile', draftSchema);
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      specialtyBrands: me.specialtyBrands,
      intro: me.intro,
      dealership: me.dealership,
      phone: formatPhone(me.phone),
    },
  });
  const { reset, subscribe } = form;

  useEffect(() => {
    if (draft.saved) {
      reset(draft.saved, { keepDefaultValues: true });
    }
    const unsubscribe = subscribe({
      formState: { values: true },
      callback: ({ values }) => draft.save(values),
    });
    return () => {
      unsubscribe();
      const leftByChoice = selectApprovedDealerId(store.getState()) !== null;
      if (leftByChoice) {
        draft.drop();
      }
    };
  }, [draft, reset, store, subscribe]);

  return form;
}
