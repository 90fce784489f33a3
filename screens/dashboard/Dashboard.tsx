import { memo, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { periods, type Metrics, type Period } from '@chulgo/domain';
import { useMetricsQuery } from '../../api/metrics';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
import { useRefetchOnFocus } from '../../components/useRefetchOnFocus';
import { useReturnToTop } from '../../components/useReturnToTop';
import { Breakdowns } from './Breakdowns';
import { Funnel } from './Funnel';
import { MetricCards } from './MetricCards';
import { Trend } from './Trend';

const Report = memo(({ metrics }: { metrics: Metrics }) => (
  <>
    <MetricCards metrics={metrics} />
    <Trend metrics={metrics} />
    <Funnel metrics={metrics} />
    {metrics.bids > 0 && <Breakdowns metrics={metrics} />}
  </>
));

export function Dashboard() {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<Period>('month');
  const query = useMetricsQuery(useDeferredValue(period));
  const metrics = query.currentData;
  const scroll = useReturnToTop<ScrollView>();
  useRefetchOnFocus(query);
  return (
    <Screen
      title={t('common.tabs.dashboard')}
      subtitle={t(`dashboard.compared.${period}`)}
      query={query}
      scrollRef={scroll}
      toolbar={
        <Segmented
          label={t('dashboard.period')}
          options={periods.map(value => ({
            value,
            label: t(`labels.period.${value}`),
          }))}
          value={period}
          onChange={setPeriod}
        />
      }
    >
      {metrics ? <Report metrics={metrics} /> : <QueryState query={query} />}
    </Screen>
  );
}
