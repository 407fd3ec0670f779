import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useFirstLaunch } from '../../../hooks/useFirstLaunch';
import { Button } from '../../Button';
import { Text } from '../../Text';
import { useStyles } from './styles';

export function PermissionRequest(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { finish } = useFirstLaunch();
  return (
    <SafeAreaView edges={['bottom']} style={styles.footer}>
      <Text variant="caption" color="muted" centered>
        {t('welcome.reason')}
      </Text>
      <Button label={t('welcome.proceed')} onPress={finish} />
    </SafeAreaView>
  );
}
