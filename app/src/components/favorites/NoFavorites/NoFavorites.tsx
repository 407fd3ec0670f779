import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDeviceSync } from '../../../hooks/useDeviceSync';
import { useAppSelector } from '../../../store/hooks';
import { EmptyState } from '../../EmptyState';
import { FailedState } from '../../FailedState';
import { LoadingState } from '../../LoadingState';

export function NoFavorites(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { failure, refresh } = useDeviceSync();
  const mayHaveSomeOnServer = useAppSelector(
    ({ device }) => device.isRegistered && device.favoritesSavedAt === null,
  );

  if (mayHaveSomeOnServer) {
    return failure ? (
      <FailedState offline={failure === 'offline'} onRetry={refresh} />
    ) : (
      <LoadingState />
    );
  }
  return (
    <EmptyState
      icon="heart-outline"
      tone="up"
      title={t('favorites.empty.title')}
      message={t('favorites.empty.message')}
      action={{
        label: t('favorites.empty.action'),
        onPress: () => navigation.navigate('Tabs', { screen: 'Regions' }),
      }}
    />
  );
}
