import type { ReactNode } from 'react';
import { RegionList } from '../components/regions/RegionList';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useRegionNames } from '../hooks/useRegionNames';
import type { StackProps } from '../navigation/routes';

export function DistrictsScreen({ route }: StackProps<'Districts'>): ReactNode {
  const { provinceCode } = route.params;
  const title = useRegionNames().name(provinceCode);
  return (
    <Screen scroll={false} header={<ScreenHeader title={title} back />}>
      <RegionList provinceCode={provinceCode} />
    </Screen>
  );
}
