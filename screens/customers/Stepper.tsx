import { Fragment } from 'react';
import { View } from 'react-native';
import { liveStages, stages, type LiveStage } from '@chulgo/domain';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { layout } from '../../styles';
import { radius, spacing } from '../../theme';
import { stageIcons } from './stageIcons';

/** Hidden from screen readers: the card's heading says the same. */
export function Stepper({ stage }: { stage: LiveStage | 'delivered' }) {
  const styles = useStyles();
  const current = stages.indexOf(stage);
  return (
    <View aria-hidden style={styles.stepper}>
      {liveStages.map((step, place) => (
        <Fragment key={step}>
          {place > 0 && (
            <View style={[styles.line, place <= current && styles.lineDone]} />
          )}
          <View
            style={[
              styles.step,
              layout.centered,
              place < current && styles.done,
              place === current && styles.current,
            ]}
          >
            {place < current ? (
              <Icon name="checkmark-outline" size={18} color="success" />
            ) : (
              <Icon
                name={stageIcons[step]}
                size={18}
                color={place === current ? 'onPrimary' : 'muted'}
              />
            )}
          </View>
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
  step: {
    width: 34,
    height: 34,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  done: { backgroundColor: colors.successTint },
  current: { backgroundColor: colors.primary },
  line: { flex: 1, height: 2, backgroundColor: colors.divider },
  lineDone: { backgroundColor: colors.success },
}));
