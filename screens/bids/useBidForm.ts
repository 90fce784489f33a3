import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import type { RequestDetail } from '@chulgo/domain';
import { useDraft } from '../../store/useDraft';
import {
  bidFormSchema,
  bidValuesSchema,
  type BidFormState,
  type BidValues,
} from './bidValues';
import { termsValuesOf, termsValuesSchema } from './terms/values';

// Parsing puts the keys in one order.
const fingerprint = (values: BidValues) =>
  JSON.stringify(termsValuesSchema.parse(values));

/** The form, opened on the dealer's bid if there is one, and kept as a draft while it differs from that. */
export function useBidForm(request: RequestDetail, open: boolean) {
  const draft = useDraft(
    `bid/${request.id}`,
    bidValuesSchema,
    request.deadline,
  );
  const [{ resolver, untouched }] = useState(() => ({
    resolver: zodResolver(bidFormSchema(request)),
    untouched: {
      ...termsValuesOf(request.myBid ?? { termMonths: request.termMonths }),
      reused: null,
    },
  }));
  const lastSent = useRef(fingerprint(untouched));
  const [restored, setRestored] = useState(
    () => fingerprint(draft.saved ?? untouched) !== fingerprint(untouched),
  );
  const form: BidFormState = useForm({
    resolver,
    mode: 'onTouched',
    defaultValues: draft.saved ?? untouched,
  });
  const { getValues, subscribe } = form;

  useEffect(() => {
    function keep() {
      if (!open || fingerprint(getValues()) === lastSent.current) {
        draft.drop();
      } else {
        draft.save(getValues());
      }
    }
    keep();
    return subscribe({ formState: { values: true }, callback: keep });
  }, [draft, getValues, open, subscribe]);

  function discardDraft() {
    form.reset(untouched);
    setRestored(false);
  }

  function markSent() {
    lastSent.current = fingerprint(getValues());
    draft.drop();
  }

  return { form, restored, discardDraft, markSent };
}
