import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmEmailCard } from '../../components/ConfirmEmailCard';
import { LeaveAccountCard } from '../../components/LeaveAccountCard';
import { Row } from '../../components/Row';
import { Screen } from '../../components/Screen';
import { useFormat } from '../../i18n/useFormat';
import { useAppSelector } from '../../store/hooks';
import { selectMe } from '../../store/session';
import { layout } from '../../styles';
import { RejectionReason } from './RejectionReason';
import { ReviewSteps } from './ReviewSteps';

export function PendingStatus() {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  const me = useAppSelector(selectMe);
  if (!me) {
    return null;
  }
  const rejected = me.status === 'rejected';
  const state = rejected ? 'rejected' : 'pending';
  return (
    <Screen
      title={t(`application.${state}.title`)}
      subtitle={t(`application.${state}.subtitle`)}
      footer={
        <Button
          kind={rejected ? 'primary' : 'secondary'}
          title={t('application.editAndResubmit')}
          onPress={() => navigation.navigate('EditApplication')}
        />
      }
    >
      <RejectionReason />
      <Card
        title={t('application.status')}
        aside={
          <Badge
            label={t(`labels.dealerStatus.${state}`)}
            tone={rejected ? 'error' : 'primary'}
          />
        }
        style={layout.form}
      >
        <ReviewSteps me={me} />
      </Card>
      <ConfirmEmailCard />
      <Card title={t('application.details')}>
        <Row label={t('application.name')} value={me.name} />
        <Row label={t('application.phone')} value={formatPhone(me.phone)} />
        <Row label={t('auth.email')} value={me.email} />
        <Row label={t('application.dealership')} value={me.dealership} />
        <Row
          label={t('application.brandAffiliation')}
          value={format.brand(me.brandAffiliation)}
        />
      </Card>
      <LeaveAccountCard />
    </Screen>
  );
}
