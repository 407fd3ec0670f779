import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Image,
  ScrollView,
  View,
  type ImageSourcePropType,
} from 'react-native';
import icon from '../../../../assets/icon.png';
import { GradientHeader } from '../../GradientHeader';
import { IconDisc } from '../../IconDisc';
import { ListRow } from '../../ListRow';
import { RowCard } from '../../RowCard';
import { Text } from '../../Text';
import { useStyles } from './styles';

const POINTS = [
  { name: 'report', icon: 'weather-sunset-up', tone: 'accent' },
  { name: 'alerts', icon: 'heart-outline', tone: 'up' },
  { name: 'free', icon: 'shield-check-outline', tone: 'mint' },
] as const;

export function Introduction(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={0}
      style={styles.page}
      contentContainerStyle={styles.content}>
      <GradientHeader>
        <View style={styles.hero}>
          <Image
            aria-hidden
            source={icon as ImageSourcePropType}
            style={styles.icon}
          />
          <Text role="heading" variant="display">
            {t('welcome.name')}
          </Text>
          <Text variant="strong">{t('welcome.tagline')}</Text>
        </View>
      </GradientHeader>
      <RowCard>
        {POINTS.map(({ name, ...disc }) => (
          <ListRow
            key={name}
            leading={<IconDisc {...disc} />}
            title={t(`welcome.${name}.title`)}
            subtitle={t(`welcome.${name}.message`)}
          />
        ))}
      </RowCard>
    </ScrollView>
  );
}
