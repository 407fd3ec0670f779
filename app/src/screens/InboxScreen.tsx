import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '../components/Chip';
import { AlertList } from '../components/inbox/AlertList';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useInbox } from '../hooks/useInbox';

export function InboxScreen(): ReactNode {
  const { t } = useTranslation();
  const inbox = useInbox();
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader back title={t('inbox.title')}>
          {inbox.unreadCount > 0 && (
            <Chip
              role="button"
              label={t('inbox.markAllRead')}
              onPress={inbox.markAllRead}
            />
          )}
        </ScreenHeader>
      }>
      <AlertList inbox={inbox} />
    </Screen>
  );
}
