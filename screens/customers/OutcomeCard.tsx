import { useTranslation } from 'react-i18next';
import type { Deal } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { useFormat } from '../../i18n/useFormat';
import { DeliveryPhotos } from './DeliveryPhotos';
import { stageIcons } from './stageIcons';
import { Stepper } from './Stepper';

const dateFields = ['contractDate', 'deliveryDate'] as const;

/** How a final deal ended. */
export function OutcomeCard({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const format = useFormat();
  const delivered = deal.stage === 'delivered';
  return (
    <Card
      title={t(`labels.stage.${deal.stage}`)}
      aside={
        <Badge
          tone={delivered ? 'success' : 'neutral'}
          label={format.date(deal.stageChangedAt)}
        />
      }
    >
      {delivered && <Stepper stage="delivered" />}
      {deal.cancelledBy && (
        <Banner
          tone="neutral"
          icon={stageIcons.cancelled}
          title={t(`customers.cancel.by.${deal.cancelledBy}`)}
          message={deal.cancelReason ?? undefined}
        />
      )}
      {dateFields.map(field => {
        const date = deal[field];
        return (
          date && (
            <Row
              key={field}
              label={t(`customers.dates.${field}`)}
              value={format.date(date)}
            />
          )
        );
      })}
      <DeliveryPhotos deal={deal} />
    </Card>
  );
}
