import { Canvas, Circle, Group, Oval, Path } from '@shopify/react-native-skia';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useRegionNames } from '../../../hooks/useRegionNames';
import { useTheme } from '../../../styles';
import { Text } from '../../Text';
import { placeNames } from './placeNames';
import { sceneOf } from './scene';
import { MAP_HEIGHT, useStyles } from './styles';

/** Its tip is at the origin. */
const PIN_PATH = 'M0 0C-3-6-11-11-11-19a11 11 0 0 1 22 0C11-11 3-6 0 0Z';

interface OutlinedProps {
  path: string;
  fill: string;
  edge: string;
}

function Outlined({ path, fill, edge }: OutlinedProps): ReactNode {
  return (
    <>
      <Path path={path} color={fill} fillType="evenOdd" />
      <Path
        path={path}
        color={edge}
        style="stroke"
        strokeWidth={1.5}
        strokeJoin="round"
        strokeCap="round"
      />
    </>
  );
}

interface MapDrawingProps {
  regionCode: string;
  lat: number | null;
  lng: number | null;
  width: number;
}

export function MapDrawing({
  regionCode,
  lat,
  lng,
  width,
}: MapDrawingProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const regionNames = useRegionNames();
  const scene = useMemo(
    () =>
      sceneOf(
        regionCode,
        lat === null || lng === null ? undefined : [lng, lat],
        { width, height: MAP_HEIGHT },
      ),
    [regionCode, lat, lng, width],
  );
  const { district, neighbours, pin, scale } = scene;

  return (
    <>
      <Canvas style={styles.canvas}>
        {neighbours.map(({ codes, path }) => (
          <Outlined
            key={codes[0]}
            path={path}
            fill={colors.fill}
            edge={colors.surface}
          />
        ))}
        {district && (
          <Outlined
            path={district.path}
            fill={colors.accentSoft}
            edge={colors.chartDot}
          />
        )}
        {pin && (
          <Group transform={[{ translateX: pin.x }, { translateY: pin.y }]}>
            <Oval
              rect={{ x: -7, y: -3, width: 14, height: 6 }}
              color={colors.accent}
              opacity={0.35}
            />
            <Outlined path={PIN_PATH} fill={colors.ink} edge={colors.onInk} />
            <Circle cx={0} cy={-19} r={4} color={colors.onInk} />
          </Group>
        )}
      </Canvas>
      {placeNames(scene, regionNames.name).map(name => (
        <View
          key={name.code}
          style={[styles.name, { left: name.centre, top: name.top }]}>
          <Text
            variant={name.isOwn ? 'tag' : 'small'}
            color={name.isOwn ? 'accent' : 'muted'}
            allowFontScaling={false}
            style={name.isOwn && styles.ownName}>
            {name.text}
          </Text>
        </View>
      ))}
      <View style={styles.scale}>
        <Text variant="small" color="muted" allowFontScaling={false}>
          {scale.km} km
        </Text>
        <View style={[styles.scaleBar, { width: scale.width }]} />
      </View>
    </>
  );
}
