import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { addDays, kstDate, type Deal } from '@chulgo/domain';
import { serverNow } from '../../api/clock';
import { useUpdateDealMutation } from '../../api/deals';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { toastFailure } from '../../components/failures';
import { IconButton } from '../../components/IconButton';
import { layout } from '../../styles';
import { DateField } from './DateField';

const shortcuts = [
  { name: 'tomorrow', days: 1 },
  { name: 'threeDays', days: 3 },
  { name: 'nextWeek', days: 7 },
] as const;

/** The follow-up, and the dates of other stages, which move with no stepping back. */
export function ScheduleCard({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const [update, { isLoading }] = useUpdateDealMutation();
  const followUpOn = (followUpDate: string | null) =>
    update({ dealId: deal.id, followUpDate }).unwrap().catch(toastFailure);

  return (
    <Card title={t('customers.dates.title')} style={layout.stack}>
      <View style={layout.tight}>
        <DateField
          key={deal.followUpDate}
          deal={deal}
          field="followUpDate"
          accessory={
            deal.followUpDate && (
              <IconButton
                icon="close-outline"
                color="muted"
                label={t('customers.followUp.clear')}
                onPress={() => followUpOn(null)}
              />
            )
          }
        />
        <View style={layout.wrap}>
          {shortcuts.map(({ name, days }) => (
            <Chip
              key={name}
              label={t(`customers.followUp.${name}`)}
              disabled={isLoading}
              onPress={() => followUpOn(addDays(kstDate(serverNow()), days))}
            />
          ))}
        </View>
      </View>
      {deal.contractDate && deal.stage !== 'contract' && (
        <DateField deal={deal} field="contractDate" />
      )}
      {deal.deliveryDate && deal.stage !== 'deliveryDate' && (
        <DateField deal={deal} field="deliveryDate" />
      )}
    </Card>
  );
}
