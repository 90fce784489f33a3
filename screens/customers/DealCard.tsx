import { useNavigation } from '@react-navigation/native';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { AgendaItem, DealSummary } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { toastFailure } from '../../components/failures';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useFormat } from '../../i18n/useFormat';
import { dealAtHand } from '../../store/dealAtHand';
import { useAppDispatch } from '../../store/hooks';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';
import { useContact } from './useContact';
import { useNextAction } from './useNextAction';

export interface DealCardProps {
  deal: DealSummary;
  /** Why the deal is on today's agenda. It is shown in place of the next action. */
  due?: AgendaItem;
}

export const DealCard = memo(({ deal, due }: DealCardProps) => {
  const { t } = useTranslation();
  const format = useFormat();
  const styles = useStyles();
  const navigation = useNavigation();
  const action = useNextAction(deal, due);
  const initial = deal.customerInitial;
  const erased = initial === '';
  const vehicle = format.vehicle(deal);
  const payment = t('customers.perMonth', {
    amount: format.won(deal.monthlyPayment),
  });
  const terms = `${t(`labels.product.${deal.productType}`)} · ${payment}`;

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={[initial, vehicle, terms, action.words].join(', ')}
        onPress={() => navigation.navigate('DealDetail', { dealId: deal.id })}
        style={[layout.fill, layout.control, styles.summary]}
      >
        <View style={[styles.initial, layout.centered]}>
          {erased ? (
            <Icon name="person-outline" />
          ) : (
            <Text variant="title" color="primary" allowFontScaling={false}>
              {initial}
            </Text>
          )}
        </View>
        <View style={[layout.fill, styles.lines]}>
          <Text variant="strong">{vehicle}</Text>
          <Text variant="caption" color="muted">
            {terms}
          </Text>
          <Text variant="label" color={action.color}>
            {action.words}
          </Text>
        </View>
      </Touchable>
      {!erased && (
        <CallButton
          dealId={deal.id}
          label={t('customers.callRow', { initial, vehicle })}
        />
      )}
    </Card>
  );
});

/** A list holds no phone numbers, so the deal is looked up at the tap. */
function CallButton({ dealId, label }: { dealId: string; label: string }) {
  const dispatch = useAppDispatch();
  const [isStarting, setStarting] = useState(false);
  const contact = useContact();

  async function call() {
    setStarting(true);
    const { data: deal, error } = await dispatch(dealAtHand(dealId));
    await (deal ? contact(deal, 'call') : toastFailure(error));
    setStarting(false);
  }

  return (
    <IconButton
      icon="call-outline"
      label={label}
      disabled={isStarting}
      onPress={call}
    />
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: spacing.xs,
  },
  summary: { paddingVertical: spacing.md, paddingLeft: spacing.md },
  initial: {
    width: 40,
    height: 40,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
  lines: { gap: 2 },
}));
