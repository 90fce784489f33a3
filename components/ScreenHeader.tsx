import {
  useNavigation,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { layout } from '../styles';
import { spacing, touchTarget } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface HeaderProps {
  title: string;
  /** Icon buttons, opposite the heading. */
  actions?: ReactNode;
}

export function ScreenHeader({ title, actions }: HeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(state => state.routes[0]?.key !== key);
  return (
    <View style={[layout.gutter, styles.bar, !isPushed && styles.wrapping]}>
      {isPushed && (
        <View style={styles.back}>
          <IconButton
            icon="chevron-back-outline"
            label={t('common.back')}
            onPress={navigation.goBack}
          />
        </View>
      )}
      <Text
        variant="heading"
        color="primary"
        role="heading"
        numberOfLines={2}
        style={[layout.grow, layout.shrink]}
      >
        {title}
      </Text>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

// The negative margins line an icon, not its touch target, up with the content.
const styles = StyleSheet.create({
  bar: {
    minHeight: touchTarget,
    marginTop: spacing.sm,
    marginBottom: 2,
    flexDirection: 'row',
    alignItems: 'center',
  },
  wrapping: { flexWrap: 'wrap', alignContent: 'center' },
  back: { marginLeft: -spacing.lg },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
});
