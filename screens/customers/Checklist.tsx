import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Deal } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { CheckRow } from '../../components/CheckRow';
import { Text } from '../../components/Text';
import { selectOffline } from '../../store/connection';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  checklistWith,
  selectQueuedTicks,
  tickQueued,
} from '../../store/ticks';
import { layout } from '../../styles';

export function Checklist({ deal }: { deal: Deal }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const offline = useAppSelector(selectOffline);
  const items = checklistWith(useAppSelector(selectQueuedTicks), deal);
  if (items.length === 0) {
    return <Text color="muted">{t('customers.checklist.empty')}</Text>;
  }
  return (
    <View style={layout.tight}>
      {items.map(({ type, done }) => (
        <CheckRow
          key={type}
          label={t(`labels.service.${type}`)}
          detail={deal.bid.services.find(each => each.type === type)?.note}
          color="success"
          checked={done}
          onChange={checked =>
            dispatch(tickQueued({ dealId: deal.id, type, done: checked }))
          }
        />
      ))}
      {offline && items.some(item => item.queued) && (
        <Banner
          tone="neutral"
          icon="cloud-upload-outline"
          message={t('customers.checklist.queued')}
        />
      )}
    </View>
  );
}
