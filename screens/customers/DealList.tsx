import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Period, Stage } from '@chulgo/domain';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { DealPages } from './DealPages';

type Props = StaticScreenProps<{
  stage?: Stage;
  wonIn?: Period;
  deliveredIn?: Period;
}>;

/** Finished deals, or those behind a step of the dashboard's funnel. */
export function DealList({ route }: Props) {
  const { t } = useTranslation();
  const { stage, wonIn, deliveredIn } = route.params;
  const period = wonIn ?? deliveredIn;
  const shown = deliveredIn ? 'delivered' : stage;
  return (
    <Screen
      title={shown ? t(`labels.stage.${shown}`) : t('customers.list.won')}
      subtitle={
        period ? t(`labels.period.${period}`) : t('customers.list.order')
      }
      scroll={false}
    >
      <DealPages
        filter={{ stage: stage && [stage], wonIn, deliveredIn }}
        empty={
          <EmptyState
            icon="people-outline"
            title={t('customers.list.emptyTitle')}
            message={t('customers.list.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
