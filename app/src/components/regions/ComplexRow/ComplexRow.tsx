import type { Complex } from '@jipkkachi/core';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAddress } from '../../../hooks/useAddress';
import { joinFacts } from '../../../i18n/format';
import { ListRow } from '../../ListRow';

interface ComplexRowProps {
  complex: Complex;
}

export const ComplexRow = memo(function ComplexRow({
  complex,
}: ComplexRowProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const addressOf = useAddress();
  const { id, name, yearBuilt: year } = complex;
  return (
    <ListRow
      title={name}
      subtitle={joinFacts(
        addressOf(complex),
        year !== null && t('regions.search.built', { year }),
      )}
      chevron
      onPress={() => {
        Keyboard.dismiss();
        navigation.navigate('Complex', { complexId: id });
      }}
    />
  );
});
