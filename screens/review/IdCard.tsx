import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { DealerFile } from '@chulgo/domain';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { OpenablePhoto } from '../../components/OpenablePhoto';
import { Text } from '../../components/Text';

export function IdCard({
  file: { idCardPath, earlierApplication },
}: {
  file: DealerFile;
}) {
  const { t } = useTranslation();
  const isSame = earlierApplication?.idCardPath === idCardPath;
  return (
    <Card
      title={t('application.idCard')}
      aside={
        earlierApplication && (
          <Badge
            tone={isSame ? 'neutral' : 'warning'}
            label={t(isSame ? 'review.idCard.same' : 'review.idCard.replaced')}
          />
        )
      }
    >
      {idCardPath ? (
        <OpenablePhoto
          path={idCardPath}
          label={t('application.idCard')}
          fit="contain"
          style={styles.photo}
        />
      ) : null}
      <Text variant="caption" color="muted">
        {t(idCardPath ? 'review.idCard.hint' : 'review.idCard.missing')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ photo: { aspectRatio: 4 / 3 } });
