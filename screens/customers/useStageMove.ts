import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { firstValueFrom, timer } from 'rxjs';
import { steps, type Deal, type LiveStage, type Stage } from '@chulgo/domain';
import { toastFailure } from '../../components/failures';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import { moveDeal } from '../../store/tickQueue';
import { useDealUploads } from './useDealUploads';
import { useObstacle } from './useObstacle';

// The answer can beat the second half of a double tap, which would then leave the next stage too.
const doubleTapMs = 400;

/** `saveNotes` resolves to false when something typed is still unsaved, which keeps the deal where it is. */
export function useStageMove(
  deal: Deal,
  stage: LiveStage,
  saveNotes: () => Promise<boolean>,
) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const obstacle = useObstacle(deal, stage);
  const { anySending } = useDealUploads(deal.id);
  const [moving, setMoving] = useState(false);
  const [blockedAt, setBlockedAt] = useState<Stage | null>(null);

  async function send(to: Stage) {
    if (!(await saveNotes())) {
      return;
    }
    const failure = await dispatch(
      moveDeal({ dealId: deal.id, from: stage, to }),
    );
    if (failure) {
      toastFailure(failure);
    } else if (to === 'delivered') {
      showToast(t('customers.completed'));
    }
  }

  async function moveTo(to: Stage) {
    const blocked = to === steps[stage].next && obstacle !== null;
    setBlockedAt(blocked ? stage : null);
    if (!blocked) {
      setMoving(true);
      await Promise.all([send(to), firstValueFrom(timer(doubleTapMs))]);
      setMoving(false);
    }
  }

  return {
    moveTo,
    moving,
    mustWait: moving || anySending,
    refusal: blockedAt === stage ? obstacle : null,
  };
}
