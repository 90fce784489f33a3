import { useEffect, useState } from 'react';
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
  const [unansweredMove, setUnansweredMove] = useState<Stage | null>(null);

  // The failure said to try again, which would now take the deal one stage further.
  useEffect(() => {
    if (unansweredMove === stage) {
      setUnansweredMove(null);
      showToast(t('customers.movedAfterAll'));
    }
  }, [unansweredMove, stage, t]);

  async function send(to: Stage) {
    setUnansweredMove(null);
    if (!(await saveNotes())) {
      return;
    }
    const failure = await dispatch(
      moveDeal({ dealId: deal.id, from: stage, to }),
    );
    if (failure) {
      toastFailure(failure);
      if (failure.code === 'offline' || failure.code === 'unavailable') {
        setUnansweredMove(to);
      }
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
