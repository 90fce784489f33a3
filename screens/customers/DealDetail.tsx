import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { isLive } from '@chulgo/domain';
import { useDealQuery } from '../../api/deals';
import { failureOf } from '../../api/failure';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../i18n/useFormat';
import { AgreedBid } from './AgreedBid';
import { ContactCard } from './ContactCard';
import { LiveDeal } from './LiveDeal';
import { OutcomeCard } from './OutcomeCard';
import { RefusedTicks } from './RefusedTicks';
import { Timeline } from './Timeline';

export function DealDetail({ route }: StaticScreenProps<{ dealId: string }>) {
  const { t } = useTranslation();
  const format = useFormat();
  const query = useDealQuery(route.params.dealId);
  const deal = query.currentData;
  if (!deal || failureOf(query.error).code === 'not_found') {
    return (
      <Screen title={t('customers.deal')}>
        <QueryState query={query} />
      </Screen>
    );
  }

  const product = t(`labels.product.${deal.productType}`);
  const screen = {
    title: deal.customerName ?? t('customers.deal'),
    subtitle: `${format.vehicle(deal)} · ${product}`,
    query,
  };
  return isLive(deal.stage) ? (
    <LiveDeal key={deal.id} deal={deal} stage={deal.stage} {...screen} />
  ) : (
    <Screen key={deal.id} {...screen}>
      <RefusedTicks />
      <ContactCard deal={deal} />
      <OutcomeCard deal={deal} />
      <AgreedBid deal={deal} />
      <Timeline deal={deal} />
    </Screen>
  );
}
