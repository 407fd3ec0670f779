import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../IconButton';
import { styles } from './styles';

export function BackButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.onGutter}>
      <IconButton
        icon="chevron-left"
        size={30}
        label={t('common.back')}
        onPress={navigation.goBack}
      />
    </View>
  );
}
