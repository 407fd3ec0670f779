import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAppDispatch } from '../../../store/hooks';
import { resetDevice } from '../../../store/userActions';
import { Button } from '../../Button';
import { ListRow } from '../../ListRow';
import { RowCard } from '../../RowCard';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { styles } from './styles';

export function ResetDevice(): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [stage, setStage] = useState<'closed' | 'asking' | 'resetting'>(
    'closed',
  );
  const close = () => setStage('closed');

  async function reset(): Promise<void> {
    setStage('resetting');
    await dispatch(resetDevice());
    close();
  }

  return (
    <View style={styles.section}>
      <RowCard>
        <ListRow
          title={t('settings.reset.title')}
          titleColor="up"
          onPress={() => setStage('asking')}
        />
      </RowCard>
      <Sheet
        visible={stage !== 'closed'}
        title={t('settings.reset.question')}
        onClose={close}>
        <Text color="muted">{t('settings.reset.warning')}</Text>
        <Button
          kind="danger"
          label={t('settings.reset.confirm')}
          busy={stage === 'resetting'}
          onPress={reset}
        />
        <Button
          kind="secondary"
          label={t('common.cancel')}
          disabled={stage === 'resetting'}
          onPress={close}
        />
      </Sheet>
    </View>
  );
}
