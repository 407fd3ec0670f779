import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useInbox } from '../../../hooks/useInbox';
import { IconButton } from '../../IconButton';

export function InboxBell(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { unreadCount: count } = useInbox();
  return (
    <IconButton
      icon="bell-outline"
      ground="surface"
      badge={count}
      label={count > 0 ? t('inbox.withUnread', { count }) : t('inbox.title')}
      onPress={() => navigation.navigate('Inbox')}
    />
  );
}
