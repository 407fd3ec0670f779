import type { ComplexFacts, ComplexPoi } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinFacts } from '../../../i18n/format';
import { estimateWalk } from '../../../utils/estimateWalk';
import { IconDisc } from '../../IconDisc';
import { ListRow } from '../../ListRow';
import { RowCard } from '../../RowCard';
import { SectionTitle } from '../../SectionTitle';
import { Tag } from '../../Tag';
import { Text } from '../../Text';

const DISCS = {
  subway: <IconDisc icon="subway-variant" tone="accent" />,
  school: <IconDisc icon="school-outline" tone="mint" />,
  zone: <IconDisc icon="map-marker-radius-outline" tone="mint" />,
};

interface NearbyProps {
  facts: ComplexFacts;
}

export function Nearby({ facts }: NearbyProps): ReactNode {
  const { t } = useTranslation();
  const stations = facts.pois.filter(poi => poi.kind === 'subway');
  const schools = facts.pois.filter(poi => poi.kind === 'school');
  const zones = facts.schoolDistricts;

  function placeRow(poi: ComplexPoi) {
    const { minutes, metres } = estimateWalk(poi.distanceM);
    return (
      <ListRow
        key={`${poi.name} ${poi.distanceM}`}
        leading={DISCS[poi.kind]}
        title={poi.name}
        tags={
          poi.schoolDistrict ? (
            <Tag label={t('complex.nearby.inZone')} tone="mint" />
          ) : null
        }
        subtitle={
          poi.schoolLevel
            ? t(`complex.nearby.levels.${poi.schoolLevel}`)
            : joinFacts(...poi.lines)
        }
        trailing={
          <>
            <Text variant="label">
              {t('complex.nearby.minutes', { count: minutes })}
            </Text>
            <Text variant="caption" color="muted">
              {t('complex.nearby.metres', { count: metres })}
            </Text>
          </>
        }
      />
    );
  }

  const missingRow = (kind: keyof typeof DISCS, title: string) => (
    <ListRow
      leading={DISCS[kind]}
      title={title}
      titleColor="muted"
      trailing={<Text variant="strong">—</Text>}
    />
  );
  const noteOn = (places: ComplexPoi[]) =>
    places.length ? t('complex.nearby.estimate') : undefined;

  return (
    <>
      <SectionTitle
        title={t('complex.nearby.stations')}
        note={noteOn(stations)}
      />
      <RowCard>
        {stations.length
          ? stations.map(placeRow)
          : missingRow('subway', t('complex.nearby.nearStations'))}
      </RowCard>
      <SectionTitle
        title={t('complex.nearby.schools')}
        note={noteOn(schools)}
      />
      <RowCard>
        {schools.length
          ? schools.map(placeRow)
          : missingRow('school', t('complex.nearby.nearSchools'))}
        {zones.length
          ? zones.map(({ level, name }) => (
              <ListRow
                key={`${level} ${name}`}
                leading={DISCS.zone}
                title={name}
                subtitle={t(`complex.nearby.zones.${level}`)}
              />
            ))
          : missingRow('zone', t('complex.nearby.zone'))}
      </RowCard>
    </>
  );
}
