import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PublicProfile } from '@chulgo/domain';
import { Card } from '../../components/Card';
import { OpenablePhoto } from '../../components/OpenablePhoto';
import { Text } from '../../components/Text';
import { layout } from '../../styles';

/** The photo and words that a dealer shows customers with no review. */
export function ProfileCard({
  profile: { photoUrl, intro },
}: {
  profile: PublicProfile;
}) {
  const { t } = useTranslation();
  return photoUrl || intro ? (
    <Card title={t('review.profile.title')}>
      <View style={layout.row}>
        {photoUrl ? (
          <OpenablePhoto
            path={photoUrl}
            size="thumb"
            label={t('review.profile.photo')}
            style={styles.photo}
          />
        ) : null}
        <Text style={layout.fill}>{intro}</Text>
      </View>
    </Card>
  ) : null;
}

const styles = StyleSheet.create({
  photo: { width: 56, height: 56, alignSelf: 'flex-start' },
});
