import { pointRadial } from 'd3-shape';
import { View } from 'react-native';

import { useFieldValue } from './fieldForm';
import {
  COMPASS_POINTS,
  getBearingDeg,
  RADIANS_PER_DEGREE,
  type CompassPoint,
} from '../../domain/compass';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../../theme/tokens';
import { FieldThumbnail } from '../fields/FieldThumbnail';
import { Card } from '../ui/Card';
import { layout } from '../ui/layout';
import { SectionHeading } from '../ui/SectionHeading';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const RING_RADIUS = 64;
const SIZE = 2 * RING_RADIUS + MIN_TOUCH_SIZE;

/** Marks the sides of the field that spray must not drift toward. */
export function CompassPicker() {
  const styles = useStyles();
  const { t } = useI18n();
  const { value: directions, onChange } = useFieldValue('sensitiveDirections');
  const polygon = useFieldValue('geometry').value?.polygon ?? null;

  function togglePoint(toggledPoint: CompassPoint) {
    onChange(
      COMPASS_POINTS.filter((point) =>
        point === toggledPoint ? !directions.includes(point) : directions.includes(point),
      ),
    );
  }

  return (
    <View style={layout.tightStack}>
      <SectionHeading title={t('conditions.directions')} />
      <Card style={styles.card}>
        <View style={[layout.center, styles.ring]}>
          <FieldThumbnail polygon={polygon} tone="accent" />
          {COMPASS_POINTS.map((point) => {
            const isChecked = directions.includes(point);
            const [x, y] = pointRadial(getBearingDeg(point) * RADIANS_PER_DEGREE, RING_RADIUS);
            return (
              <Touchable
                key={point}
                role="checkbox"
                aria-checked={isChecked}
                aria-label={t(`compass.long.${point}`)}
                onPress={() => togglePoint(point)}
                style={[
                  layout.center,
                  styles.point,
                  isChecked && styles.checked,
                  { left: RING_RADIUS + x, top: RING_RADIUS + y },
                ]}
              >
                <Text variant="label" color={isChecked ? 'onAccent' : 'text'} isSingleLine>
                  {t(`compass.short.${point}`)}
                </Text>
              </Touchable>
            );
          })}
        </View>
        <Text variant="caption" color="textSubtle" style={styles.explanation}>
          {t('conditions.directionsHelp')}
        </Text>
      </Card>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  ring: { width: SIZE, height: SIZE },
  point: {
    position: 'absolute',
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surfaceInset,
    ...outline,
  },
  checked: { backgroundColor: colors.accent },
  explanation: { flexGrow: 1, flexBasis: 120 },
}));
