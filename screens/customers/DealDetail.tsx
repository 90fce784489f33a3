import type { StaticScreenProps } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { isLive, type Deal } from '@chulgo/domain';
import { useDealQuery } from '../../api/deals';
import { failureOf } from '../../api/failure';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../i18n/useFormat';
import { AgreedBid } from './AgreedBid';
import { CancelDeal } from './CancelDeal';
import type { NotesHandle } from './ConsultNotesForm';
import { ContactCard } from './ContactCard';
import { OutcomeCard } from './OutcomeCard';
import { RefusedTicks } from './RefusedTicks';
import { ScheduleCard } from './ScheduleCard';
import { StageButtons } from './StageButtons';
import { StageCard } from './StageCard';
import { Timeline } from './Timeline';

export function DealDetail({ route }: StaticScreenProps<{ dealId: string }>) {
  const { t } = useTranslation();
  const query = useDealQuery(route.params.dealId);
  const deal = query.currentData;
  return deal && failureOf(query.error).code !== 'not_found' ? (
    <LoadedDeal key={deal.id} deal={deal} onRefresh={query.refetch} />
  ) : (
    <Screen title={t('customers.deal')}>
      <QueryState query={query} />
    </Screen>
  );
}

function LoadedDeal({ deal, onRefresh }: { deal: Deal; onRefresh(): unknown }) {
  const { t } = useTranslation();
  const format = useFormat();
  const scroll = useRef<ScrollView>(null);
  const notes = useRef<NotesHandle>(null);
  const { stage } = deal;

  async function beforeMove() {
    scroll.current?.scrollTo({ y: 0 });
    return (await notes.current?.save()) ?? true;
  }

  return (
    <Screen
      title={deal.customerName ?? t('customers.deal')}
      subtitle={`${format.vehicle(deal)} · ${t(
        `labels.product.${deal.productType}`,
      )}`}
      scrollRef={scroll}
      onRefresh={onRefresh}
      footer={
        isLive(stage) && (
          <StageButtons deal={deal} stage={stage} beforeMove={beforeMove} />
        )
      }
    >
      <RefusedTicks />
      <ContactCard deal={deal} />
      {isLive(stage) ? (
        <>
          <StageCard deal={deal} stage={stage} notesRef={notes} />
          <ScheduleCard deal={deal} />
        </>
      ) : (
        <OutcomeCard deal={deal} />
      )}
      <AgreedBid deal={deal} />
      <Timeline deal={deal} />
      {isLive(stage) && <CancelDeal deal={deal} />}
    </Screen>
  );
}
