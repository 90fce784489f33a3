import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type ScrollView } from 'react-native';
import { steps, type Deal, type LiveStage } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import type { Query } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import type { HeaderProps } from '../../components/ScreenHeader';
import { spacing } from '../../theme';
import { AgreedBid } from './AgreedBid';
import { CancelDeal } from './CancelDeal';
import type { NotesHandle } from './ConsultNotesForm';
import { ContactCard } from './ContactCard';
import { RefusedTicks } from './RefusedTicks';
import { ScheduleCard } from './ScheduleCard';
import { StageCard } from './StageCard';
import { Timeline } from './Timeline';
import { useStageMove } from './useStageMove';

interface Props extends HeaderProps {
  deal: Deal;
  stage: LiveStage;
  query: Query;
}

export function LiveDeal({ deal, stage, ...screen }: Props) {
  const { t } = useTranslation();
  const scroll = useRef<ScrollView>(null);
  const notes = useRef<NotesHandle>(null);
  const { moveTo, moving, mustWait, refusal } = useStageMove(
    deal,
    stage,
    async () => notes.current?.save() ?? true,
  );
  const { previous, next } = steps[stage];

  function advance() {
    scroll.current?.scrollTo({ y: 0 });
    return moveTo(next);
  }

  return (
    <Screen
      {...screen}
      scrollRef={scroll}
      footer={
        <>
          {refusal !== null && <Banner tone="error" message={refusal} />}
          <Button
            title={t(
              next === 'delivered'
                ? 'customers.complete'
                : 'customers.nextStage',
            )}
            loading={moving}
            disabled={mustWait}
            onPress={advance}
          />
        </>
      }
    >
      <RefusedTicks />
      <ContactCard deal={deal} />
      <StageCard deal={deal} stage={stage} notesRef={notes}>
        {previous && (
          <Button
            kind="quiet"
            icon="arrow-undo-outline"
            title={t('customers.stepBack')}
            disabled={mustWait}
            onPress={() => moveTo(previous)}
            style={styles.stepBack}
          />
        )}
      </StageCard>
      <ScheduleCard deal={deal} />
      <Timeline deal={deal} />
      <AgreedBid deal={deal} />
      <CancelDeal deal={deal} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  stepBack: {
    alignSelf: 'flex-start',
    marginLeft: -spacing.sm,
    marginBottom: -spacing.sm,
  },
});
