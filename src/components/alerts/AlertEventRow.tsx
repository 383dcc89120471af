import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import {
  getItemTime,
  getWindowState,
  type AlertEvent,
  type AlertItem,
  type AlertType,
  type AlertWindow,
} from '../../domain/alerts';
import type { Field } from '../../domain/field';
import { getLocalDay } from '../../domain/localTime';
import { isWindowOpen } from '../../domain/windows';
import { useFieldForecast } from '../../hooks/useForecast';
import { useCurrentTime, useFields, useStatus } from '../../hooks/useStores';
import { useZoneSuffix } from '../../hooks/useZoneSuffix';
import { useI18n } from '../../i18n/I18nContext';
import { capitalizeText, joinParts } from '../../i18n/valueFormat';
import { formatAlertTitle, formatFetchNote, listItemNotes } from '../../notifications/alertText';
import { GAP, MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Button } from '../ui/Button';
import { Icon, type IconName } from '../ui/Icon';
import { layout } from '../ui/layout';
import { Text } from '../ui/Text';
import { IconTile } from '../ui/Tile';
import type { Tone } from '../ui/tones';
import { Touchable } from '../ui/Touchable';

const COLLAPSED_ITEM_COUNT = 3;

const TYPE_TILES: Record<AlertType, { icon: IconName; tone: Tone }> = {
  morning: { icon: 'sunny', tone: 'accent' },
  window_open: { icon: 'checkmark-circle', tone: 'green' },
  window_cancelled: { icon: 'close-circle', tone: 'red' },
};

interface AlertEventRowProps {
  event: AlertEvent;
  onOpenForecast(fieldId: string, time: number): void;
}

/** An edit or missing data cuts a window with no cancellation, so it must still last to `endTime`. */
function OpenNowLabel({ field, endTime }: { field: Field; endTime: number }) {
  const { t } = useI18n();
  const now = useCurrentTime();
  const isOpen = useFieldForecast(field)?.windows.some(
    (window) => isWindowOpen(window, now) && window.end >= endTime,
  );
  return (
    isOpen && (
      <Text variant="small" color="greenText">
        {t('alerts.states.open')}
      </Text>
    )
  );
}

function WindowLine({ window, item: { fieldId, zone } }: { window: AlertWindow; item: AlertItem }) {
  const { t, formatWeekday, formatWindow, formatAgreement } = useI18n();
  const field = useFields().find(({ id }) => id === fieldId);
  const state = getWindowState(window, useCurrentTime());
  const detail =
    state === 'forecast'
      ? window.agreement && formatAgreement(window.agreement)
      : state !== 'open' && t(`alerts.states.${state}`);
  return (
    <View style={[layout.inlineRow, layout.wrap, styles.windowLine]}>
      <Text
        variant="caption"
        color={state === 'passed' ? 'textSubtle' : 'text'}
        style={state === 'cancelled' && styles.cancelled}
      >
        {`${capitalizeText(formatWeekday(getLocalDay(window.start, zone)))} ${formatWindow(window, zone)}`}
      </Text>
      {detail && (
        <Text variant="small" color="textSubtle">
          {detail}
        </Text>
      )}
      {state === 'open' && field && <OpenNowLabel field={field} endTime={window.end} />}
    </View>
  );
}

function ItemRow({ item, event, onOpenForecast }: AlertEventRowProps & { item: AlertItem }) {
  const i18n = useI18n();
  const { fieldId, fieldName, windows, zone } = item;
  const notes = listItemNotes(item, event.type, i18n);
  return (
    <Touchable
      disabled={fieldId === null}
      onPress={() => fieldId && onOpenForecast(fieldId, getItemTime(item, event))}
      style={[layout.inlineRow, styles.item]}
    >
      <View style={layout.fill}>
        <Text variant="label">{joinParts(fieldName, useZoneSuffix(zone))}</Text>
        {notes.length > 0 && (
          <Text variant="caption" color="textSubtle">
            {notes.join(' ')}
          </Text>
        )}
        {windows.map((window) => (
          <WindowLine key={window.start} window={window} item={item} />
        ))}
      </View>
      {fieldId !== null && <Icon name="chevron-forward" size={16} color="textSubtle" />}
    </Touchable>
  );
}

export const AlertEventRow = memo(function AlertEventRow(props: AlertEventRowProps) {
  const { event } = props;
  const i18n = useI18n();
  const deviceZone = useStatus('deviceZone');
  const [isExpanded, setIsExpanded] = useState(false);
  const items = isExpanded ? event.items : event.items.slice(0, COLLAPSED_ITEM_COUNT);
  const hiddenCount = event.items.length - items.length;

  return (
    <View style={[layout.columns, styles.row]}>
      <IconTile {...TYPE_TILES[event.type]} />
      <View style={layout.fill}>
        <View style={layout.spreadRow}>
          <Text variant="bodyStrong" style={layout.shrink}>
            {formatAlertTitle(event, i18n)}
          </Text>
          <Text variant="small" color="textSubtle">
            {i18n.formatTime(event.createdAt, deviceZone)}
          </Text>
        </View>
        {event.type === 'morning' && (
          <Text variant="small" color="textSubtle">
            {formatFetchNote(event, event.createdAt, i18n)}
          </Text>
        )}
        {items.map((item, index) => (
          <ItemRow key={index} {...props} item={item} />
        ))}
        {hiddenCount > 0 && (
          <Button
            variant="link"
            label={i18n.t('alerts.moreFields', { count: hiddenCount })}
            onPress={() => setIsExpanded(true)}
            style={styles.more}
          />
        )}
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.md, paddingBottom: GAP },
  item: { minHeight: MIN_TOUCH_SIZE, paddingTop: SPACING.xs },
  windowLine: { rowGap: 0, columnGap: SPACING.sm },
  cancelled: { textDecorationLine: 'line-through' },
  more: { alignSelf: 'flex-start', marginLeft: -SPACING.sm, marginBottom: -SPACING.sm },
});
