import { addDays, type Day } from '@jipkkachi/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import type { Inbox } from '../../../hooks/useInbox';
import { useOpenDeal } from '../../../hooks/useOpenDeal';
import { useToday } from '../../../hooks/useToday';
import { alertsByDay } from '../../../utils/alertsByDay';
import { CardSlice } from '../../CardSlice';
import { EmptyState } from '../../EmptyState';
import { MoreRow } from '../../MoreRow';
import { ResourceStatus } from '../../ResourceStatus';
import { useScrollProps } from '../../Screen';
import { Text } from '../../Text';
import { AlertRow } from '../AlertRow';
import { styles } from './styles';

interface AlertListProps {
  inbox: Inbox;
}

export function AlertList({ inbox }: AlertListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const today = useToday();
  const openDeal = useOpenDeal();
  const { alerts, firstPage } = inbox;
  const scrollProps = useScrollProps(firstPage.refresh);
  const days = useMemo(() => alertsByDay(alerts.items), [alerts.items]);

  function nameOf(day: Day): string {
    if (day === today) return t('common.today');
    return day === addDays(today, -1)
      ? t('inbox.yesterday')
      : format.dayWithWeekday(day);
  }

  return (
    <SectionList
      {...scrollProps}
      sections={days}
      stickySectionHeadersEnabled={false}
      onEndReached={alerts.failure ? undefined : alerts.loadMore}
      renderSectionHeader={({ section }) => (
        <Text
          role="heading"
          variant="label"
          style={[styles.day, section !== days[0] && styles.apart]}>
          {nameOf(section.key)}
        </Text>
      )}
      renderItem={({ item, index, section }) => (
        <CardSlice first={index === 0} last={index === section.data.length - 1}>
          <AlertRow
            alert={item}
            onPress={() => {
              openDeal(item.deal);
              inbox.markRead(item);
            }}
          />
        </CardSlice>
      )}
      ListHeaderComponent={<ResourceStatus resource={firstPage} />}
      ListHeaderComponentStyle={!firstPage.data && styles.wholePage}
      ListEmptyComponent={
        firstPage.data && (
          <EmptyState
            icon="bell-outline"
            title={t('inbox.empty.title')}
            message={t('inbox.empty.message')}
          />
        )
      }
      ListFooterComponent={
        alerts.hasMore ? (
          <MoreRow
            label={t(alerts.failure ? 'inbox.olderFailed' : 'inbox.older')}
            busy={alerts.isLoadingMore}
            onPress={alerts.loadMore}
          />
        ) : undefined
      }
    />
  );
}
