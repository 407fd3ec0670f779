import { formatPrice, SIZE_BANDS, type SizeBand } from '@jipkkachi/core';
import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFavoriteActions } from '../../../hooks/useFavoriteActions';
import { useFormat } from '../../../hooks/useFormat';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { joinFacts } from '../../../i18n/format';
import { pageOfFavorite } from '../../../store/resources';
import type { LocalFavorite } from '../../../store/storedState';
import { Card } from '../../Card';
import { DealTags } from '../../DealTags';
import { Icon } from '../../Icon';
import { PeakChangeLabel } from '../../PeakChangeLabel';
import { Switch } from '../../Switch';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { SwipeToRemove } from '../SwipeToRemove';
import { useStyles } from './styles';

function nameOfBands(bands: SizeBand[], t: TFunction): string {
  const [left, ...alsoLeft] = SIZE_BANDS.filter(band => !bands.includes(band));
  if (!left) return t('favorites.allSizes');
  return alsoLeft.length === 0
    ? t('favorites.allBut', { band: t(`common.bands.${left}`) })
    : bands.map(band => t(`common.bands.${band}`)).join(', ');
}

interface FavoriteCardProps {
  favorite: LocalFavorite;
  onOpenOptions(complexId: string): void;
}

export const FavoriteCard = memo(function FavoriteCard({
  favorite,
  onOpenOptions,
}: FavoriteCardProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const regions = useRegionNames();
  const navigation = useNavigation();
  const { change, remove } = useFavoriteActions();
  const { complexName: name, lastDeal: deal, sizeBands } = favorite;
  const [isSettling, setSettling] = useState(false);
  const sizes = nameOfBands(sizeBands, t);

  return (
    <SwipeToRemove
      onSettlingChange={setSettling}
      onRemove={() => remove(favorite)}>
      <Card style={styles.card}>
        <Touchable
          disabled={isSettling}
          accessibilityActions={[
            { name: 'remove', label: t('favorites.remove') },
          ]}
          onAccessibilityAction={() => remove(favorite)}
          onPress={() =>
            navigation.navigate('Complex', pageOfFavorite(favorite).arg)
          }>
          <View style={styles.titleLine}>
            <Text variant="strong" style={styles.shrinking}>
              {name}
            </Text>
            {deal && <DealTags deal={deal} />}
          </View>
          <Text variant="caption" color="muted">
            {deal
              ? joinFacts(format.shortDate(deal.dealDate), format.flat(deal))
              : t('favorites.noDeal')}
          </Text>
          {deal && (
            <View style={styles.priceLine}>
              <Text variant="figure">{formatPrice(deal.priceManwon)}</Text>
              {deal.prevPeakManwon !== null && (
                <Text variant="caption" color="muted">
                  {t('favorites.versusPeak')}{' '}
                  <PeakChangeLabel
                    priceManwon={deal.priceManwon}
                    peakManwon={deal.prevPeakManwon}
                  />
                </Text>
              )}
            </View>
          )}
        </Touchable>
        <View style={styles.switch}>
          <Switch
            disabled={isSettling}
            label={t('favorites.alertsFor', { name })}
            value={favorite.alertsOn}
            onChange={alertsOn => change(favorite, { alertsOn })}
          />
        </View>
        <View style={styles.footer}>
          <Text variant="caption" color="muted" style={styles.place}>
            {joinFacts(
              regions.fullName(favorite.regionCode),
              favorite.dongName,
            )}
          </Text>
          <Touchable
            disabled={isSettling}
            aria-label={t('favorites.options', { name, sizes })}
            onPress={() => onOpenOptions(favorite.complexId)}
            style={styles.options}>
            <Text variant="captionStrong" style={styles.sizes}>
              {sizes}
            </Text>
            <Icon name="chevron-down" size={18} color="muted" />
          </Touchable>
        </View>
      </Card>
    </SwipeToRemove>
  );
});
