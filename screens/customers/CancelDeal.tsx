import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deal } from '@chulgo/domain';
import { Button } from '../../components/Button';
import { ReasonDialog } from '../../components/ReasonDialog';
import { useAppDispatch } from '../../store/hooks';
import { moveDeal } from '../../store/tickQueue';

const usualReasons = ['changedMind', 'declined', 'noStock'] as const;

export function CancelDeal({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [asking, setAsking] = useState(false);

  async function cancel(cancelReason: string) {
    const failure = await dispatch(
      moveDeal({
        dealId: deal.id,
        from: deal.stage,
        to: 'cancelled',
        cancelReason,
      }),
    );
    if (failure) {
      throw failure;
    }
  }

  return (
    <>
      <Button
        kind="quietDanger"
        title={t('customers.cancel.action')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog
          draftKey={`cancel/${deal.id}`}
          title={t('customers.cancel.title')}
          message={t('customers.cancel.message')}
          confirm={t('customers.cancel.action')}
          cancel={t('customers.cancel.keep')}
          destructive
          suggestions={usualReasons.map(reason =>
            t(`customers.cancel.reasons.${reason}`),
          )}
          onSubmit={cancel}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
