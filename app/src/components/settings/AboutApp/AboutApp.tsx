import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePlatform } from '../../../hooks/usePlatform';
import { ListRow } from '../../ListRow';
import { RowCard } from '../../RowCard';
import { Sheet } from '../../Sheet';
import { Text } from '../../Text';
import { showToast } from '../../Toasts';

const SOURCES = [
  'prices',
  'facts',
  'locations',
  'stations',
  'schools',
  'regions',
  'outlines',
  'font',
] as const;

export function AboutApp(): ReactNode {
  const { t } = useTranslation();
  const { device, requestReview } = usePlatform();
  const [showsSources, setShowsSources] = useState(false);
  const rate = () =>
    requestReview().catch(() => showToast(t('settings.rateFailed')));

  return (
    <>
      <RowCard>
        <ListRow chevron title={t('settings.rate')} onPress={rate} />
        <ListRow
          chevron
          title={t('settings.sources.title')}
          onPress={() => setShowsSources(true)}
        />
        <ListRow
          title={t('settings.version')}
          trailing={<Text color="muted">{device.appVersion}</Text>}
        />
      </RowCard>
      <Sheet
        visible={showsSources}
        title={t('settings.sources.title')}
        onClose={() => setShowsSources(false)}>
        <Text>{t('settings.sources.notice')}</Text>
        {SOURCES.map(source => (
          <View key={source}>
            <Text variant="label">{t(`settings.sources.${source}.title`)}</Text>
            <Text variant="caption" color="muted">
              {t(`settings.sources.${source}.credit`)}
            </Text>
          </View>
        ))}
      </Sheet>
    </>
  );
}
