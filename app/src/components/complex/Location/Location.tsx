import type { ComplexDetail } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { joinFacts } from '../../../i18n/format';
import { SectionTitle } from '../../SectionTitle';
import { LocationMap } from '../LocationMap';

interface LocationProps {
  complex: ComplexDetail;
}

export function Location({ complex }: LocationProps): ReactNode {
  const { t } = useTranslation();
  const { name, regionCode, lat, lng } = complex;
  const region = useRegionNames().fullName(regionCode);
  const isPinned = lat !== null && lng !== null;
  return (
    <>
      <SectionTitle
        title={t('complex.location.title')}
        note={joinFacts(region, !isPinned && t('complex.location.unknown'))}
      />
      <LocationMap
        regionCode={regionCode}
        lat={lat}
        lng={lng}
        accessibilityLabel={
          isPinned
            ? t('complex.location.pinned', { region, name })
            : t('complex.location.unpinned', { region })
        }
      />
    </>
  );
}
