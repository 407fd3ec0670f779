import { addDays, type Day } from '@jipkkachi/core';
import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList, View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import type { Inbox } from '../../../hooks/useInbox';
import { useOpenDeal } from '../../../hooks/useOpenDeal';
import { useToday } from '../../../hooks/useToday';
import { alertsByDay } from '../../../utils/alertsByDay';
import { Banner } from '../../Banner';
import { CardSlice } from '../../CardSlice';
import { LoadingState } from '../../LoadingState';
import { SavedStamp } from '../../SavedStamp';
import { useScrollProps } from '../../Screen';
import { Text } from '../../Text';
import { AlertRow } from '../AlertRow';
import { NoAlerts } from '../NoAlerts';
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
  const { failure, refresh, savedAt } = firstPage;
  const scrollProps = useScrollProps(refresh);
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
      ListHeaderComponent={
        failure && savedAt ? (
          <SavedStamp savedAt={savedAt} onRetry={refresh} />
        ) : undefined
      }
      ListEmptyComponent={<NoAlerts firstPage={firstPage} />}
      ListFooterComponent={
        <View style={styles.apart}>
          {alerts.isLoadingMore && <LoadingState cards={1} />}
          {alerts.failure && (
            <Banner
              icon="cloud-off-outline"
              tone="neutral"
              title={t('inbox.olderFailed')}
              actionIcon="refresh"
              onPress={alerts.loadMore}
            />
          )}
        </View>
      }
    />
  );
}
