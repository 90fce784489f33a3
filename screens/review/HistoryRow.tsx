import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone, kstTime, type HistoryEntry } from '@chulgo/domain';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { spacing, type ColorName } from '../../theme';

const marks: Record<
  HistoryEntry['kind'],
  { name: IconName; color: ColorName }
> = {
  submitted: { name: 'id-card-outline', color: 'muted' },
  approved: { name: 'checkmark-circle-outline', color: 'success' },
  rejected: { name: 'arrow-undo-outline', color: 'muted' },
  suspended: { name: 'ban-outline', color: 'error' },
  reinstated: { name: 'refresh-outline', color: 'success' },
  dealershipChanged: { name: 'business-outline', color: 'muted' },
  phoneChanged: { name: 'call-outline', color: 'muted' },
  won: { name: 'trophy-outline', color: 'primary' },
  delivered: { name: 'car-outline', color: 'success' },
  cancelled: { name: 'close-circle-outline', color: 'error' },
};

export function HistoryRow({ entry }: { entry: HistoryEntry }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { kind, brand, model, from, to, reason, cancelledBy, createdAt } =
    entry;
  const details = [
    brand && model && format.vehicle({ brand, model }),
    from &&
      to &&
      [from, to]
        .map(kind === 'phoneChanged' ? formatPhone : String)
        .join(' → '),
    reason && `“${reason}”`,
  ].filter(Boolean);
  return (
    <View accessible style={styles.row}>
      <Icon {...marks[kind]} />
      <View style={layout.fill}>
        <Text variant="strong">
          {cancelledBy
            ? t(`review.history.cancelledBy.${cancelledBy}`)
            : t(`review.history.kinds.${kind}`)}
        </Text>
        {details.map(detail => (
          <Text key={detail}>{detail}</Text>
        ))}
        <Text variant="caption" color="muted">{`${format.date(
          createdAt,
        )} · ${kstTime(createdAt)}`}</Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
