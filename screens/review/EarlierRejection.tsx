import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DealerFile } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { OpenablePhoto } from '../../components/OpenablePhoto';
import { Text } from '../../components/Text';
import { layout } from '../../styles';

export function EarlierRejection({ file }: { file: DealerFile }) {
  const { t } = useTranslation();
  if (!file.earlierApplication) {
    return null;
  }
  const { rejectReason, idCardPath } = file.earlierApplication;
  return (
    <Card style={layout.row}>
      <View style={[layout.fill, layout.tight]}>
        <Text variant="label" color="muted">
          {t('review.earlier.title')}
        </Text>
        <Text>{rejectReason}</Text>
      </View>
      {idCardPath && idCardPath !== file.idCardPath ? (
        <OpenablePhoto
          path={idCardPath}
          size="thumb"
          label={t('review.earlier.idCard')}
          style={styles.photo}
        />
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { width: 72, height: 48 } });
