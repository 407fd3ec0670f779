import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../Card';
import { Icon } from '../../Icon';
import { Text } from '../../Text';
import { useStyles } from './styles';
import { useMapDrawing } from './useMapDrawing';

interface LocationMapProps {
  regionCode: string;
  lat: number | null;
  lng: number | null;
  accessibilityLabel: string;
}

export function LocationMap({
  accessibilityLabel,
  ...place
}: LocationMapProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { drawing, failed } = useMapDrawing();
  const [width, setWidth] = useState(0);
  return (
    <Card style={styles.card}>
      <View
        style={styles.window}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {drawing && width > 0 ? (
          <View accessible role="img" aria-label={accessibilityLabel}>
            <drawing.MapDrawing {...place} width={width} />
          </View>
        ) : (
          <View style={styles.placeholder}>
            <Icon name="map-outline" size={32} color="faint" />
            {failed && (
              <Text variant="caption" color="muted">
                {t('complex.location.failed')}
              </Text>
            )}
          </View>
        )}
      </View>
    </Card>
  );
}
