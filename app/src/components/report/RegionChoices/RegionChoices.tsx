import { NATIONWIDE, provinceCodeOf, REGIONS } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { useRegions } from '../../../hooks/useRegions';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useStyles } from './styles';

interface RegionChoicesProps {
  regionCode: string;
  onPick(regionCode: string): void;
}

/** The nation on top; below, provinces on the left open their districts. */
export function RegionChoices({
  regionCode,
  onPick,
}: RegionChoicesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useRegionNames();
  const regions = useRegions().data?.regions ?? REGIONS;
  const codesUnder = (parent: string | null) =>
    regions.filter(r => r.parentCode === parent).map(({ code }) => code);

  const provinces = codesUnder(null);
  const [openProvince, setOpenProvince] = useState(
    regionCode === NATIONWIDE ? provinces[0] : provinceCodeOf(regionCode),
  );

  const choice = (code: string, label = name(code)) => (
    <Touchable
      key={code}
      role="radio"
      aria-checked={code === regionCode}
      onPress={() => onPick(code)}
      style={styles.row}>
      <Text
        variant={code === regionCode ? 'strong' : 'body'}
        style={styles.label}>
        {label}
      </Text>
      {code === regionCode && <Icon name="check" size={20} />}
    </Touchable>
  );

  return (
    <>
      {choice(NATIONWIDE)}
      <View style={styles.columns}>
        <ScrollView role="tablist" style={styles.provinces}>
          {provinces.map(code => (
            <Touchable
              key={code}
              role="tab"
              aria-selected={code === openProvince}
              onPress={() => setOpenProvince(code)}
              style={[styles.row, code === openProvince && styles.open]}>
              <Text
                variant={code === openProvince ? 'strong' : 'body'}
                color={code === openProvince ? 'ink' : 'muted'}
                style={styles.label}>
                {name(code)}
              </Text>
            </Touchable>
          ))}
        </ScrollView>
        {openProvince && (
          <ScrollView key={openProvince} style={styles.districts}>
            {choice(
              openProvince,
              t('report.picker.whole', { region: name(openProvince) }),
            )}
            {codesUnder(openProvince)
              .sort((a, b) => (name(a) < name(b) ? -1 : 1))
              .map(code => choice(code))}
          </ScrollView>
        )}
      </View>
    </>
  );
}
