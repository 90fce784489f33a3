import { useNavigation } from '@react-navigation/native';
import { useTheme } from '@rneui/themed';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dayMs, type Notification } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useServerClock } from '../../components/useServerClock';
import { useFormat } from '../../i18n/useFormat';
import { layout } from '../../styles';
import { radius, spacing, tones, type Tone } from '../../theme';

const looks: Record<Notification['result'], [IconName, Tone]> = {
  selected: ['trophy-outline', 'success'],
  lost: ['podium-outline', 'neutral'],
  expired: ['hourglass-outline', 'neutral'],
  approved: ['shield-checkmark-outline', 'success'],
  rejected: ['id-card-outline', 'warning'],
  suspended: ['lock-closed-outline', 'error'],
  reinstated: ['lock-open-outline', 'success'],
  byCustomer: ['close-circle-outline', 'error'],
  byReviewer: ['close-circle-outline', 'error'],
};

interface Props {
  notice: Notification;
  isNew: boolean;
}

export function NoticeCard({ notice, isNew }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const { colors } = useTheme().theme;
  const open = useOpen(notice);
  const { result, brand, model, reason, createdAt } = notice;
  const [icon, tone] = looks[result];
  const { ink, ground } = tones[tone];
  const title =
    result === 'selected' || result === 'lost' || result === 'expired'
      ? t(`push.${result}.title`)
      : t(`inbox.result.${result}`);
  const vehicle = brand && model && format.vehicle({ brand, model });
  const why = reason && t('inbox.reason', { reason });
  const when = useServerClock(now =>
    now - Date.parse(createdAt) < 7 * dayMs
      ? format.ago(createdAt, now)
      : format.date(createdAt),
  );
  const spoken = [title, vehicle, why, isNew && t('inbox.new'), when];
  return (
    <Card
      onPress={open}
      label={spoken.filter(Boolean).join(', ')}
      style={[layout.control, styles.card]}
    >
      <View
        style={[
          layout.centered,
          styles.disc,
          { backgroundColor: colors[ground] },
        ]}
      >
        <Icon name={icon} color={ink} />
      </View>
      <View style={[layout.fill, layout.tight]}>
        <Text variant="strong">{title}</Text>
        {vehicle ? <Text>{vehicle}</Text> : null}
        {why ? <Text variant="caption">{why}</Text> : null}
        <View style={layout.wrap}>
          {isNew && <Badge tone="primary" label={t('inbox.new')} />}
          <Text variant="caption" color="muted">
            {when}
          </Text>
        </View>
      </View>
      {open && <Icon name="chevron-forward-outline" size={16} color="muted" />}
    </Card>
  );
}

/** A review decision has nothing to open. */
function useOpen({ dealId, requestId }: Notification) {
  const navigation = useNavigation();
  if (dealId) {
    return () => navigation.navigate('DealDetail', { dealId });
  }
  return requestId
    ? () => navigation.navigate('RequestDetail', { requestId })
    : undefined;
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  disc: {
    width: 40,
    height: 40,
    alignSelf: 'flex-start',
    borderRadius: radius.pill,
  },
});
