import { useImperativeHandle, useRef, useState, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { ReportCard, type ReportCardProps } from './ReportCard';
import { useRuntime } from '../../hooks/useRuntime';
import { PALETTES } from '../../theme/palettes';
import { useTheme } from '../../theme/ThemeContext';
import { RADIUS, SPACING } from '../../theme/tokens';

/** The card is laid out at this width on every phone, and only its preview is scaled. */
const CARD_WIDTH = 400;

export interface ReportPreviewHandle {
  /** Resolves to the URI of the card's image. */
  captureCard(): Promise<string>;
}

export function ReportPreview({
  ref,
  ...cardProps
}: ReportCardProps & { ref: Ref<ReportPreviewHandle> }) {
  const { sharing } = useRuntime().services;
  const { elevation } = useTheme();
  const cardRef = useRef<View>(null);
  const [height, setHeight] = useState(0);
  const scale = (useWindowDimensions().width - 2 * SPACING.md) / CARD_WIDTH;

  useImperativeHandle(ref, () => ({
    async captureCard() {
      if (!cardRef.current) throw new Error('captureCard was called after the card unmounted');
      return sharing.captureView(cardRef.current, { width: CARD_WIDTH, height });
    },
  }));

  return (
    <View style={[styles.frame, elevation, { height: height * scale }]}>
      <View style={[styles.scaler, { transform: [{ scale }] }]}>
        <View
          ref={cardRef}
          collapsable={false}
          style={styles.card}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
        >
          <ReportCard {...cardProps} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.md },
  scaler: { position: 'absolute', width: CARD_WIDTH, transformOrigin: 'left top' },
  card: { backgroundColor: PALETTES.light.surface },
});
