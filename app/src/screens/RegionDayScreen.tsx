import type { Day } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { DateStepper } from '../components/DateStepper';
import { DayDeals } from '../components/regions/DayDeals';
import { Screen } from '../components/Screen';
import { ScreenHeader } from '../components/ScreenHeader';
import { useRegionDay } from '../hooks/useRegionDay';
import { useRegionNames } from '../hooks/useRegionNames';
import { useToday } from '../hooks/useToday';
import type { StackProps } from '../navigation/routes';

export function RegionDayScreen({
  route,
  navigation,
}: StackProps<'RegionDay'>): ReactNode {
  const { regionCode, date } = route.params;
  const title = useRegionNames().name(regionCode);
  const today = useToday();
  const resource = useRegionDay(regionCode, date);
  const day = resource.data;
  const goTo = (next: Day) => navigation.setParams({ date: next });
  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title={title} back>
          <DateStepper
            date={day?.date ?? date ?? today}
            previousDate={day?.previousDate ?? null}
            nextDate={day?.nextDate ?? null}
            onChange={goTo}
          />
        </ScreenHeader>
      }>
      <DayDeals
        key={date}
        regionCode={regionCode}
        resource={resource}
        onChangeDate={goTo}
      />
    </Screen>
  );
}
