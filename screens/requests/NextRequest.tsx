import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { selectNextUnbid } from '../../store/feed/selectors';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { spacing } from '../../theme';

/** Offers the next matching request with no bid. It takes this screen's place, so Back still leads to the list. */
export function NextRequest({ after }: { after: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const next = useAppSelector(state => selectNextUnbid(state, after));
  return next ? (
    <Card
      style={[layout.row, styles.card]}
      onPress={() =>
        navigation.navigate('RequestDetail', { requestId: next.id })
      }
    >
      <View style={layout.fill}>
        <Text variant="strong" color="primary">
          {t('bids.detail.next')}
        </Text>
        <Text variant="caption">{format.vehicle(next)}</Text>
        <Text variant="caption">
          {[
            t(`labels.product.${next.productType}`),
            format.priceRange(next.priceMin, next.priceMax),
          ].join(' · ')}
        </Text>
      </View>
      <Icon name="arrow-forward-outline" />
    </Card>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    paddingVertical: spacing.md,
    borderColor: colors.primaryTint,
    backgroundColor: colors.primaryTint,
  },
}));
