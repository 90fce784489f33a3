import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { agendaReasons, liveStages } from '@chulgo/domain';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Segmented } from '../../components/Segmented';
import { useRefetchOnFocus } from '../../components/useRefetchOnFocus';
import { DealPages } from './DealPages';
import { DealSections } from './DealSections';
import { FinishedDeals } from './FinishedDeals';
import { useLiveDeals } from './useLiveDeals';

export function CustomerList() {
  const { t } = useTranslation();
  const [q, setQ] = useState('');
  const [view, setView] = useState<'stages' | 'today'>('stages');
  const { query, deals, agenda } = useLiveDeals();
  useRefetchOnFocus(query);
  const today = t('customers.views.today');
  const LiveDeals = view === 'today' ? Today : ByStage;

  return (
    <Screen
      title={t('common.tabs.customers')}
      subtitle={
        deals.length > 0
          ? t('customers.liveCount', { count: deals.length })
          : t('customers.subtitle')
      }
      scroll={false}
      toolbar={
        <>
          <SearchField
            label={t('customers.search')}
            value={q}
            onSearch={setQ}
          />
          {q === '' && (
            <Segmented<typeof view>
              label={t('customers.views.label')}
              options={[
                { value: 'stages', label: t('customers.views.stages') },
                {
                  value: 'today',
                  label:
                    agenda.length > 0 ? `${today} (${agenda.length})` : today,
                },
              ]}
              value={view}
              onChange={setView}
            />
          )}
        </>
      }
    >
      {q === '' ? (
        <LiveDeals />
      ) : (
        <DealPages
          filter={{ q }}
          empty={
            <EmptyState
              icon="search-outline"
              title={t('customers.noMatch.title')}
              message={t('customers.noMatch.message')}
            />
          }
        />
      )}
    </Screen>
  );
}

function ByStage() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { query, deals } = useLiveDeals();
  return (
    <DealSections
      query={query}
      sections={liveStages.map(stage => ({
        key: stage,
        title: t(`labels.stage.${stage}`),
        data: deals
          .filter(deal => deal.stage === stage)
          .map(deal => ({ deal })),
      }))}
      empty={
        <EmptyState
          icon="people-outline"
          title={t('customers.empty.title')}
          message={t('customers.empty.message')}
          action={{
            title: t('customers.empty.action'),
            onPress: () =>
              navigation.navigate('DealerTabs', { screen: 'RequestsTab' }),
          }}
        />
      }
      footer={<FinishedDeals />}
    />
  );
}

function Today() {
  const { t } = useTranslation();
  const { query, agenda } = useLiveDeals();
  return (
    <DealSections
      query={query}
      sections={agendaReasons.map(reason => ({
        key: reason,
        title: t(`customers.today.${reason}`),
        data: agenda
          .filter(item => item.reason === reason)
          .map(item => ({ deal: item.deal, due: item })),
      }))}
      empty={
        <EmptyState
          icon="checkmark-done-outline"
          title={t('customers.today.emptyTitle')}
          message={t('customers.today.emptyMessage')}
        />
      }
    />
  );
}
