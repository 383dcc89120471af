import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';

import type { Polygon } from '../../domain/field';
import { useTheme } from '../../theme/ThemeContext';
import { createPolygonPath, fitViewport, getBoundingRegion, listVertices } from '../map/projection';
import { Icon } from '../ui/Icon';
import { Tile } from '../ui/Tile';
import { TONES, type Tone } from '../ui/tones';

const SIZE = 46;
const SHAPE_SIZE = 28;

function createOutlinePath(polygon: Polygon): string {
  const region = getBoundingRegion(listVertices(polygon));
  return createPolygonPath(polygon, fitViewport(region, { width: SHAPE_SIZE, height: SHAPE_SIZE }));
}

/** The field's outline, or a pin when it has none. */
export const FieldThumbnail = memo(function FieldThumbnail({
  polygon,
  tone,
}: {
  polygon: Polygon | null;
  tone: Tone;
}) {
  const { surface, fill, text } = TONES[tone];
  const color = useTheme().colors[fill];
  return (
    <Tile color={surface} size={SIZE}>
      {polygon ? (
        <Svg width={SIZE} height={SIZE} viewBox={`${-SIZE / 2} ${-SIZE / 2} ${SIZE} ${SIZE}`}>
          <Path
            d={createOutlinePath(polygon)}
            fill={color}
            fillOpacity={0.4}
            stroke={color}
            strokeWidth={1.8}
            strokeLinejoin="round"
          />
        </Svg>
      ) : (
        <Icon name="location" color={text} />
      )}
    </Tile>
  );
});
