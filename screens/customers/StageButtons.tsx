import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { firstValueFrom, timer } from 'rxjs';
import { steps, type Deal, type LiveStage, type Stage } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { toastFailure } from '../../components/failures';
import { showToast } from '../../components/toast';
import { useAppDispatch } from '../../store/hooks';
import { moveDeal } from '../../store/tickQueue';
import { layout } from '../../styles';
import { useDealUploads } from './useDealUploads';
import { useObstacle } from './useObstacle';

interface Props {
  deal: Deal;
  stage: LiveStage;
  /** Resolves to false if the deal must stay, as when its notes can't be saved. */
  beforeMove(): Promise<boolean>;
}

// The answer can beat the second half of a double tap, which would then leave the next stage too.
const doubleTapMs = 400;

export function StageButtons({ deal, stage, beforeMove }: Props) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const obstacle = useObstacle(deal, stage);
  const { anySending } = useDealUploads(deal.id);
  const [heading, setHeading] = useState<Stage | null>(null);
  const [triedToLeave, setTriedToLeave] = useState<Stage | null>(null);
  const { previous, next } = steps[stage];
  const busy = heading !== null || anySending;

  async function move(to: Stage) {
    if (!(await beforeMove()) || (to === next && obstacle)) {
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

  async function onTap(to: Stage) {
    setHeading(to);
    setTriedToLeave(to === next ? stage : null);
    await Promise.all([move(to), firstValueFrom(timer(doubleTapMs))]);
    setHeading(null);
  }

  return (
    <>
      {obstacle !== null && triedToLeave === stage && (
        <Banner tone="error" message={obstacle} />
      )}
      <View style={layout.buttons}>
        {previous && (
          <Button
            kind="secondary"
            title={t('customers.stepBack')}
            disabled={busy}
            onPress={() => onTap(previous)}
            style={layout.buttonShare}
          />
        )}
        <Button
          title={t(
            next === 'delivered' ? 'customers.complete' : 'customers.nextStage',
          )}
          loading={heading === next && !obstacle}
          disabled={busy}
          onPress={() => onTap(next)}
          style={layout.buttonShare}
        />
      </View>
    </>
  );
}
