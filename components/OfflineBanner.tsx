import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { selectOffline } from '../store/connection';
import { useAppSelector } from '../store/hooks';
import { layout } from '../styles';
import { Icon } from './Icon';
import { makeStyles } from './makeStyles';
import { Text } from './Text';

export function OfflineBanner() {
  const { t } = useTranslation();
  const styles = useStyles();
  return useAppSelector(selectOffline) ? (
    <View
      role="status"
      aria-live="polite"
      style={[layout.row, layout.centered, styles.banner]}
    >
      <Icon name="cloud-offline-outline" size={16} color="background" />
      <Text variant="label" color="background">
        {t('common.offline')}
      </Text>
    </View>
  ) : null;
}

const useStyles = makeStyles(({ colors }) => ({
  banner: { paddingVertical: 6, backgroundColor: colors.muted },
}));
