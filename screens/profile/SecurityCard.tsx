import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSignOutOthersMutation } from '../../api/auth';
import { Card } from '../../components/Card';
import { useConfirm } from '../../components/confirm';
import { toastFailure } from '../../components/failures';
import { LinkRow } from '../../components/LinkRow';
import { showToast } from '../../components/toast';
import { layout } from '../../styles';

export function SecurityCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const [signOutOthers] = useSignOutOthersMutation();

  async function askToSignOutOthers() {
    const agreed = await confirm({
      title: t('profile.others.title'),
      message: t('profile.others.detail'),
      confirm: t('profile.others.confirm'),
      destructive: true,
    });
    if (agreed) {
      await signOutOthers()
        .unwrap()
        .then(() => showToast(t('profile.others.done')), toastFailure);
    }
  }

  return (
    <Card title={t('profile.security')} style={layout.tight}>
      <LinkRow
        icon="key-outline"
        label={t('profile.password.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <LinkRow
        icon="phone-portrait-outline"
        label={t('profile.others.action')}
        onPress={askToSignOutOthers}
      />
      <LinkRow
        icon="shield-checkmark-outline"
        label={t('privacy.title')}
        onPress={() => navigation.navigate('PrivacyNotice')}
      />
    </Card>
  );
}
