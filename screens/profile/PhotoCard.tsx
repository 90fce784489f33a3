import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateProfileMutation } from '../../api/account';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { IconButton } from '../../components/IconButton';
import { PhotoUploader } from '../../components/PhotoUploader';
import { RowText } from '../../components/RowText';
import { layout } from '../../styles';
import { Portrait } from './Portrait';

export function PhotoCard({ path }: { path: string | null }) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const [updateProfile, { isLoading }] = useUpdateProfileMutation();

  async function remove() {
    const agreed = await confirm({
      title: t('profile.photo.removeTitle'),
      message: t('profile.photo.removeDetail'),
      confirm: t('profile.photo.remove'),
      destructive: true,
    });
    if (agreed) {
      await updateProfile({ photoPath: null }).unwrap().catch(toastFailure);
    }
  }

  return (
    <Card style={layout.stack}>
      <View style={layout.control}>
        <Portrait path={path} />
        <RowText
          label={t('profile.photo.title')}
          detail={t('profile.photo.hint')}
        />
        {path !== null && (
          <IconButton
            icon="trash-outline"
            color="error"
            label={t('profile.photo.remove')}
            disabled={isLoading}
            onPress={remove}
          />
        )}
      </View>
      <PhotoUploader target={{ kind: 'profile' }} />
    </Card>
  );
}
