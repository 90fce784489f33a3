import { useTranslation } from 'react-i18next';
import { useOperatorQuery } from '../../api/account';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { LeaveAccountCard } from '../../components/LeaveAccountCard';
import { OperatorContact } from '../../components/OperatorContact';
import { QueryState } from '../../components/QueryState';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';

export function SuspensionNotice() {
  const { t } = useTranslation();
  const reason = useAppSelector(state => selectMe(state)?.suspendReason);
  const query = useOperatorQuery();
  return (
    <Screen
      title={t('application.suspended.title')}
      subtitle={t('application.suspended.subtitle')}
    >
      {reason ? (
        <Banner tone="error" title={t('common.reason')} message={reason} />
      ) : null}
      <Card title={t('application.suspended.meaning')}>
        <Text>{t('application.suspended.effects')}</Text>
        <Text color="muted">{t('application.suspended.wayBack')}</Text>
      </Card>
      {query.data ? (
        <OperatorContact
          title={t('application.suspended.contact')}
          operator={query.data}
        />
      ) : (
        <QueryState query={query} cards={1} />
      )}
      <LeaveAccountCard />
    </Screen>
  );
}
