import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../ListRow';
import { Text } from '../../Text';

interface RegionRowProps {
  name: string;
  dealCount: number;
  recordCount: number;
  onPress(): void;
}

export function RegionRow({
  name,
  dealCount,
  recordCount,
  onPress,
}: RegionRowProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ListRow
      title={name}
      trailing={
        dealCount === 0 ? (
          <Text variant="caption" color="muted">
            {t('regions.noDeals')}
          </Text>
        ) : (
          <>
            <Text variant="strong">
              {t('common.deals', { count: dealCount })}
            </Text>
            <Text variant="small" color={recordCount ? 'up' : 'muted'}>
              {t('common.records', { count: recordCount })}
            </Text>
          </>
        )
      }
      chevron
      onPress={onPress}
    />
  );
}
