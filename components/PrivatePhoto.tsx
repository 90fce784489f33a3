import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  View,
  type ViewProps,
} from 'react-native';
import { usePhotoQuery } from '../api/media';
import { layout } from '../styles';
import { radius } from '../theme';
import { Icon } from './Icon';
import { makeStyles } from './makeStyles';

export interface PrivatePhotoProps extends Pick<ViewProps, 'style'> {
  /** As the API gives it: `/media/<id>`. */
  path: string;
  label: string;
  size?: 'thumb';
  fit?: 'cover' | 'contain';
}

/** A photo that only a session may read. Its `style` must give it a size. */
export function PrivatePhoto({
  path,
  label,
  size,
  fit = 'cover',
  style,
}: PrivatePhotoProps) {
  const { t } = useTranslation();
  const { theme } = useTheme();
  const styles = useStyles();
  const { currentData: uri, isError } = usePhotoQuery({ path, size });
  const [undecodable, setUndecodable] = useState<string>();
  const failed = isError || undecodable === path;
  return (
    <View
      accessible
      role="img"
      aria-label={failed ? t('photos.notLoaded', { name: label }) : label}
      aria-busy={!uri && !failed}
      style={[layout.centered, styles.frame, style]}
    >
      {failed && <Icon name="cloud-offline-outline" size={24} color="muted" />}
      {!failed && !uri && (
        <ActivityIndicator aria-hidden color={theme.colors.muted} />
      )}
      {!failed && uri && (
        <Image
          source={{ uri }}
          resizeMode={fit}
          onError={() => setUndecodable(path)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.field,
  },
}));
