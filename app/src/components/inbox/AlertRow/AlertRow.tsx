import { formatPrice, kstTime, type Alert } from '@jipkkachi/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormat } from '../../../hooks/useFormat';
import { DealTags } from '../../DealTags';
import { IconDisc } from '../../IconDisc';
import { PeakChangeLabel } from '../../PeakChangeLabel';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';
import { useStyles } from './styles';

const DISCS = {
  cancelled: { icon: 'close', tone: 'neutral' },
  record: { icon: 'trending-up', tone: 'up' },
  newDeal: { icon: 'home-outline', tone: 'accent' },
} as const;

interface AlertRowProps {
  alert: Alert;
  onPress(): void;
}

/** Worded by the deal as it stands now, which may differ from its push. */
export function AlertRow({ alert, onPress }: AlertRowProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const format = useFormat();
  const { deal, read } = alert;
  const liveKind = deal.isRecord ? 'record' : 'newDeal';
  const kind = deal.cancelled ? 'cancelled' : liveKind;

  return (
    <Touchable onPress={onPress} style={styles.row}>
      <IconDisc {...DISCS[kind]} />
      <View style={styles.words}>
        <View style={styles.line}>
          <View style={styles.wrapping}>
            <Text variant={read ? 'body' : 'strong'} style={styles.name}>
              {deal.complexName}
            </Text>
            <DealTags deal={deal} />
          </View>
          <View
            role="img"
            aria-label={t(read ? 'inbox.read' : 'inbox.unread')}
            style={[styles.dot, !read && styles.unread]}
          />
        </View>
        <View style={styles.line}>
          <View style={styles.wrapping}>
            <Text
              variant="label"
              color={deal.cancelled ? 'muted' : 'ink'}
              struck={deal.cancelled}>
              {formatPrice(deal.priceManwon)}
            </Text>
            {!deal.cancelled && (
              <PeakChangeLabel
                priceManwon={deal.priceManwon}
                peakManwon={deal.prevPeakManwon}
              />
            )}
          </View>
          <Text variant="small" color="muted" maxFontSizeMultiplier={1.3}>
            {kstTime(alert.createdAt)}
          </Text>
        </View>
        <Text variant="small" color="muted">
          {format.flat(deal)}
        </Text>
      </View>
    </Touchable>
  );
}
