import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Bid } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { useFormat } from '../../i18n/useFormat';
import { useBidFields } from './bidValues';

/** Tells of a bid that the server took while the form stayed open: its answer was lost, or another phone sent it. */
export function ArrivalNotice({ bid }: { bid: Bid | null }) {
  const { t } = useTranslation();
  const { won } = useFormat();
  const { control, clearErrors } = useBidFields();
  const { isSubmitting } = useFormState({ control });
  const isFocused = useIsFocused();
  const [openedOn] = useState(bid?.revision);
  const arrived =
    bid?.status === 'submitted' && bid.revision !== openedOn ? bid : null;

  useEffect(() => {
    if (arrived) {
      clearErrors('root');
    }
  }, [arrived, clearErrors]);

  return arrived && isFocused && !isSubmitting ? (
    <Banner
      tone="success"
      message={t('bids.form.arrived', { payment: won(arrived.monthlyPayment) })}
    />
  ) : null;
}
