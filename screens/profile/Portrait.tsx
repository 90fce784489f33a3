import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { makeStyles } from '../../components/makeStyles';
import { PrivatePhoto } from '../../components/PrivatePhoto';
import { layout } from '../../styles';
import { radius } from '../../theme';

export function Portrait({ path }: { path: string | null }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return path ? (
    <PrivatePhoto
      path={path}
      size="thumb"
      label={t('profile.photo.title')}
      style={styles.disc}
    />
  ) : (
    <View style={[layout.centered, styles.disc]}>
      <Icon name="person-outline" size={28} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  disc: {
    width: 64,
    height: 64,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryTint,
  },
}));
