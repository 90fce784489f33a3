import { useFocusEffect } from '@react-navigation/native';
import { memo, useCallback, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { periods, type Metrics, type Period } from '@chulgo/domain';
import { useMetricsQuery } from '../../api/metrics';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Segmented } from '../../components/Segmented';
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
  const { currentData: metrics, refetch } = query;
  // The tab stays mounted, and a request that arrives meanwhile refreshes only the feed.
  useFocusEffect(
    useCallback(() => {
      refetch();
    }, [refetch]),
  );
  return (
    <Screen
      title={t('common.tabs.dashboard')}
      subtitle={t(`dashboard.compared.${period}`)}
      onRefresh={refetch}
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
