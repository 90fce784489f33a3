import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/IconButton';
import { useSignOut } from '../../components/useSignOut';

export function SignOutButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <IconButton
      icon="log-out-outline"
      label={t('auth.signOut.action')}
      onPress={signOut}
    />
  );
}
