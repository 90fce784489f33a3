import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { formatPhone } from '@chulgo/domain';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ConfirmEmailCard } from '../../components/ConfirmEmailCard';
import { LeaveAccountCard } from '../../components/LeaveAccountCard';
import { Screen } from '../../components/Screen';
import { useOtherApp } from '../../components/useOtherApp';
import { useReturnToTop } from '../../components/useReturnToTop';
import { useAppSelector } from '../../store/hooks';
import { selectPushDenied } from '../../store/push';
import { selectMe } from '../../store/session';
import { selectUploads } from '../../store/uploads';
import { layout } from '../../styles';
import { InboxButton } from '../inbox/InboxButton';
import { LanguageCard } from './LanguageCard';
import { NotificationsCard } from './NotificationsCard';
import { Preview } from './Preview';
import { SecurityCard } from './SecurityCard';

export function Profile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const open = useOtherApp();
  const me = useAppSelector(selectMe);
  const pushDenied = useAppSelector(selectPushDenied);
  const photoFailed = useAppSelector(state =>
    selectUploads(state).some(
      ({ target, failure }) => target.kind === 'profile' && failure,
    ),
  );
  const scroll = useReturnToTop<ScrollView>();
  const edit = () => navigation.navigate('EditProfile');

  return me ? (
    <Screen
      title={t('common.tabs.profile')}
      subtitle={`${me.email} · ${formatPhone(me.phone)}`}
      actions={<InboxButton />}
      scrollRef={scroll}
    >
      {pushDenied && (
        <Banner
          tone="warning"
          icon="notifications-off-outline"
          title={t('profile.denied.title')}
          message={t('profile.denied.detail')}
          action={{
            title: t('common.openSettings'),
            onPress: () => open(apps => apps.openSettings()),
          }}
        />
      )}
      {photoFailed && (
        <Banner
          tone="error"
          message={t('profile.photo.failed')}
          action={{ title: t('profile.photo.seeUpload'), onPress: edit }}
        />
      )}
      <Card title={t('profile.preview')} style={layout.stack}>
        <Preview profile={me} />
        <Button
          compact
          kind="secondary"
          icon="create-outline"
          title={t('profile.edit')}
          onPress={edit}
        />
      </Card>
      <ConfirmEmailCard />
      <NotificationsCard me={me} />
      <LanguageCard />
      <SecurityCard />
      <LeaveAccountCard />
    </Screen>
  ) : null;
}
