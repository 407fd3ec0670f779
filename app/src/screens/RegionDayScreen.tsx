import type { Day } from '@jipkkachi/core';
import { type ReactNode, useState } from 'react';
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
  const shown = day?.date ?? date ?? today;

  // A day that fails to load has no neighbours, but must still lead back.
  const [origin, setOrigin] = useState(shown);
  const wayBack = {
    previousDate: origin < shown ? origin : null,
    nextDate: origin > shown ? origin : null,
  };
  const { previousDate, nextDate } = day ?? wayBack;

  function goTo(next: Day) {
    if (day) setOrigin(day.date);
    navigation.setParams({ date: next });
  }

  return (
    <Screen
      scroll={false}
      header={
        <ScreenHeader title={title} back>
          <DateStepper
            date={shown}
            previousDate={previousDate}
            nextDate={nextDate}
            onChange={goTo}
          />
        </ScreenHeader>
      }>
      <DayDeals
        regionCode={regionCode}
        resource={resource}
        onChangeDate={goTo}
      />
    </Screen>
  );
}
