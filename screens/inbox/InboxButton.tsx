import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { shortCount } from '../../components/CountBadge';
import { IconButton } from '../../components/IconButton';
import { useUnreadCount } from './useUnreadCount';

export function InboxButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCount();
  return (
    <IconButton
      icon="notifications-outline"
      label={
        count
          ? t('inbox.withUnread', { total: shortCount(count) })
          : t('inbox.title')
      }
      count={count}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
