import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { shortCount } from '../../components/CountBadge';
import { makeStyles } from '../../components/makeStyles';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { selectWaitingRows } from '../../store/feed/selectors';
import { useAppSelector } from '../../store/hooks';
import { layout } from '../../styles';
import { radius, spacing, touchTarget } from '../../theme';

/** Counts the requests that arrived while the list was scrolled. */
export function ArrivalsPill({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const total = useAppSelector(state =>
    shortCount(selectWaitingRows(state).length),
  );
  const count = parseInt(total, 10);
  return count > 0 ? (
    <Touchable onPress={() => onPress()} style={[layout.row, styles.pill]}>
      <Icon name="arrow-up-outline" size={16} color="onPrimary" />
      <Text variant="label" color="onPrimary" style={layout.shrink}>
        {t('requests.arrivals', { count, total })}
      </Text>
    </Touchable>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  pill: {
    position: 'absolute',
    top: spacing.sm,
    alignSelf: 'center',
    maxWidth: '90%',
    minHeight: touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
