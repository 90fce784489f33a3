import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DealerFile } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { DecisionButton } from './DecisionButton';

const counts = ['won', 'live', 'delivered', 'cancelled'] as const;

export function DealsCard({ file }: { file: DealerFile }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { dealCounts, status } = file;
  return (
    <Card title={t('review.deals.title')}>
      <View style={layout.spread}>
        {counts.map(name => (
          <View key={name} accessible style={layout.grow}>
            <Text
              variant="hero"
              color={
                name === 'cancelled' && dealCounts[name] ? 'error' : 'primary'
              }
            >
              {format.number(dealCounts[name])}
            </Text>
            <Text variant="caption" color="muted">
              {t(`review.deals.${name}`)}
            </Text>
          </View>
        ))}
      </View>
      {status === 'suspended' && dealCounts.live > 0 && (
        <>
          <Text>{t('review.cancelDeals.hint')}</Text>
          <DecisionButton decision="cancelDeals" kind="secondary" file={file} />
        </>
      )}
    </Card>
  );
}
