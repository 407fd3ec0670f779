import type { ComplexDetail } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAddress } from '../../../hooks/useAddress';
import { useToday } from '../../../hooks/useToday';
import { BackButton } from '../../BackButton';
import { FavoriteHeart } from '../../favorites/FavoriteHeart';
import { GradientHeader } from '../../GradientHeader';
import { Shimmer } from '../../Shimmer';
import { Tag } from '../../Tag';
import { Text } from '../../Text';
import { styles } from './styles';

interface ComplexHeroProps {
  complex: ComplexDetail | undefined;
  isLoading: boolean;
}

export function ComplexHero({
  complex,
  isLoading,
}: ComplexHeroProps): ReactNode {
  const { t, i18n } = useTranslation();
  const addressOf = useAddress();
  const thisYear = Number(useToday().slice(0, 4));

  function built(year: number): string {
    const age = thisYear - year;
    // Korean counts the year of completion as the first.
    const count = i18n.language === 'ko' ? age + 1 : age;
    return age > 0
      ? t('complex.built', { year, count })
      : t('complex.builtNew', { year });
  }

  const factsOf = ({ units, yearBuilt, builder }: ComplexDetail) => [
    units ? t('complex.units', { count: units }) : t('complex.missing.units'),
    yearBuilt ? built(yearBuilt) : t('complex.missing.built'),
    builder ?? t('complex.missing.builder'),
  ];

  return (
    <GradientHeader>
      <View style={styles.controls}>
        <BackButton />
        {complex && <FavoriteHeart complex={complex} />}
      </View>
      {isLoading && (
        <View style={styles.placeholder}>
          <Shimmer width={180} height={30} glass />
          <Shimmer width={140} height={18} glass />
          <Shimmer width={240} height={26} glass />
        </View>
      )}
      {complex && (
        <>
          <Text role="heading" variant="title">
            {complex.name}
          </Text>
          <Text>{addressOf(complex)}</Text>
          <View style={styles.facts}>
            {factsOf(complex).map(fact => (
              <Tag key={fact} label={fact} tone="glass" large />
            ))}
          </View>
        </>
      )}
    </GradientHeader>
  );
}
