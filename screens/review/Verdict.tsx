import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { DealerFile } from '@chulgo/domain';
import { usePhotoQuery } from '../../api/media';
import { Banner } from '../../components/Banner';
import { layout } from '../../styles';
import { DecisionButton } from './DecisionButton';

/** Approve and Reject. They wait until the reviewer has seen the application as it now stands. */
export function Verdict({ file }: { file: DealerFile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // False while the screen slides away after the reviewer's own decision.
  const isFocused = useIsFocused();
  const [readRevision, setReadRevision] = useState(file.revision);
  const photo = usePhotoQuery(
    { path: file.idCardPath ?? '' },
    { skip: !file.idCardPath },
  );
  const isDecided = file.status !== 'pending';
  const isChanged = !isDecided && file.revision !== readRevision;
  const isUnseen = file.idCardPath !== null && !photo.currentData;
  const shared = {
    file,
    style: layout.buttonShare,
    onDone: () => navigation.isFocused() && navigation.goBack(),
  };
  return (
    <>
      {isDecided && isFocused && <Banner message={t('review.decided')} />}
      {isChanged && (
        <Banner
          tone="warning"
          message={t('review.changed.message')}
          action={{
            title: t('review.changed.action'),
            onPress: () => setReadRevision(file.revision),
          }}
        />
      )}
      {photo.isError && (
        <Banner
          tone="error"
          message={t('photos.notLoaded', { name: t('application.idCard') })}
          action={{ title: t('common.retry'), onPress: photo.refetch }}
        />
      )}
      <View style={layout.buttons}>
        <DecisionButton
          {...shared}
          decision="reject"
          kind="secondary"
          disabled={isDecided || isChanged}
        />
        <DecisionButton
          {...shared}
          decision="approve"
          warnings={file.flags.map(flag => t(`review.flags.${flag}`))}
          disabled={isDecided || isChanged || isUnseen}
        />
      </View>
    </>
  );
}
