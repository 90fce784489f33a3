import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { FeedRow } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Countdown } from '../../components/Countdown';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing } from '../../theme';

export const RequestCard = memo(({ row }: { row: FeedRow }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <Card
      testID="request"
      style={styles.card}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: row.id })
      }
    >
      <View style={[layout.spread, styles.topLine]}>
        <View style={[layout.wrap, layout.shrink]}>
          <Text variant="label" color="primary">
            {t(`labels.product.${row.productType}`)}
          </Text>
          {row.myBidStatus === 'submitted' && (
            <Badge tone="primary" label={t('labels.bidStatus.submitted')} />
          )}
        </View>
        <Countdown deadline={row.deadline} />
      </View>
      <View style={layout.wrap}>
        <Text variant="title" numberOfLines={2} style={layout.shrink}>
          {format.vehicle(row)}
        </Text>
        {row.trim ? (
          <Text
            variant="caption"
            color="muted"
            numberOfLines={1}
            style={layout.shrink}
          >
            {row.trim}
          </Text>
        ) : null}
      </View>
      <View style={layout.spread}>
        <Text variant="figure">
          {format.priceRange(row.priceMin, row.priceMax)}
        </Text>
        <Text
          variant="caption"
          color="muted"
          numberOfLines={2}
          style={layout.shrink}
        >
          {`${format.months(row.termMonths)} · ${format.region(row.region)}`}
        </Text>
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  // A margin, because a list does not count its own gap when it stands a spacer in for rows.
  card: {
    gap: spacing.xs,
    marginBottom: spacing.sm,
    paddingVertical: spacing.md,
  },
  // As high as a badge, so that a bid does not change the card's height.
  topLine: { minHeight: 24 },
});
