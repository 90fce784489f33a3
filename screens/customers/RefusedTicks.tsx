import { useTranslation } from 'react-i18next';
import { View, type ViewProps } from 'react-native';
import { useDealQuery } from '../../api/deals';
import { Banner } from '../../components/Banner';
import { failureMessage } from '../../components/failures';
import { useFormat } from '../../i18n/useFormat';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { refusalsSeen, selectRefusedTicks } from '../../store/ticks';
import { layout } from '../../styles';

/** Tells of queued ticks that the server turned down, until the dealer has read it. */
export function RefusedTicks({ style }: Pick<ViewProps, 'style'>) {
  const refused = useAppSelector(selectRefusedTicks);
  const dealIds = [...new Set(refused.map(tick => tick.dealId))];
  return dealIds.length === 0 ? null : (
    <View style={[layout.stack, style]}>
      {dealIds.map(dealId => (
        <Refusal key={dealId} dealId={dealId} />
      ))}
    </View>
  );
}

function Refusal({ dealId }: { dealId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const dispatch = useAppDispatch();
  const { data: deal } = useDealQuery(dealId);
  const ticks = useAppSelector(selectRefusedTicks).filter(
    tick => tick.dealId === dealId,
  );
  const names = ticks.map(({ type }) => t(`labels.service.${type}`)).join(', ');
  const reason = failureMessage(ticks[0]?.failure, {
    conflict: t('customers.checklist.movedOn'),
  });
  return (
    <Banner
      tone="error"
      title={t('customers.checklist.refused', { names })}
      message={deal ? `${format.vehicle(deal)}: ${reason}` : reason}
      action={{
        title: t('customers.checklist.understood'),
        onPress: () => dispatch(refusalsSeen(dealId)),
      }}
    />
  );
}
