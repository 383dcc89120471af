import {
  BottomSheetBackdrop,
  BottomSheetFlatList,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './IconButton';
import { layout } from './layout';
import { useSheetRegistration } from './SheetHost';
import { Text } from './Text';
import { useBackButton } from '../../hooks/useBackButton';
import { useI18n } from '../../i18n/I18nContext';
import { createStylesHook } from '../../theme/ThemeContext';
import { GAP, RADIUS, SPACING } from '../../theme/tokens';

export interface SheetProps {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  /** Must unmount the sheet. */
  onClose(): void;
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

// The library's own background and handle announce themselves in English.
function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

/** Presents when it mounts, and the library slides it out when it unmounts. */
function SheetModal({ onClose, children }: Pick<SheetProps, 'onClose'> & { children: ReactNode }) {
  const modalRef = useRef<BottomSheetModal>(null);
  /** Set when this component has unmounted, after which the library can still call back. */
  const orphanRef = useRef<BottomSheetModal>(null);
  const maxHeight = useWindowDimensions().height - useSafeAreaInsets().top - SPACING.xxl;

  useEffect(() => {
    const modal = modalRef.current;
    orphanRef.current = null;
    Keyboard.dismiss();
    modal?.present();
    return () => {
      orphanRef.current = modal;
    };
  }, []);

  useBackButton(onClose);
  useSheetRegistration();

  /** The library ignores an unmount that comes before its opening animation. */
  function dismissIfOrphaned(index: number) {
    if (index >= 0) orphanRef.current?.dismiss();
  }

  /** After an unmount, `onClose` could close the sheet that replaced this one. */
  function handleDismiss() {
    if (!orphanRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      stackBehavior="push"
      maxDynamicContentSize={maxHeight}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={dismissIfOrphaned}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
}

function SheetHeader({ title, subtitle, leading, onClose }: SheetProps) {
  const { t } = useI18n();
  return (
    <View style={layout.row}>
      {leading}
      <View style={layout.fill}>
        <Text role="heading" variant="title">
          {title}
        </Text>
        {subtitle && <Text color="textSubtle">{subtitle}</Text>}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

function useContentPadding() {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.md;
  return { paddingTop: SPACING.xs, paddingHorizontal: SPACING.md, paddingBottom };
}

/** Render it, in response to a tap, for as long as it should be open. */
export function Sheet({ children, ...props }: SheetProps & { children: ReactNode }) {
  const padding = useContentPadding();
  return (
    <SheetModal onClose={props.onClose}>
      <BottomSheetScrollView contentContainerStyle={{ ...padding, gap: GAP }}>
        <SheetHeader {...props} />
        {children}
      </BottomSheetScrollView>
    </SheetModal>
  );
}

interface ListSheetProps<Item> extends SheetProps {
  items: readonly Item[];
  renderItem(item: Item): ReactElement;
  footer?: ReactElement;
}

/** A sheet for a list that can be hundreds of rows long. */
export function ListSheet<Item extends { id: string }>({
  items,
  renderItem,
  footer,
  ...props
}: ListSheetProps<Item>) {
  const padding = useContentPadding();
  return (
    <SheetModal onClose={props.onClose}>
      <BottomSheetFlatList
        data={items}
        renderItem={({ item }: { item: Item }) => renderItem(item)}
        contentContainerStyle={{ ...padding, gap: SPACING.xs }}
        ListHeaderComponent={<SheetHeader {...props} />}
        ListFooterComponent={footer}
      />
    </SheetModal>
  );
}

const useStyles = createStylesHook(({ colors, outline }) => ({
  background: {
    backgroundColor: colors.background,
    borderTopLeftRadius: RADIUS.lg,
    borderTopRightRadius: RADIUS.lg,
    ...outline,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: RADIUS.full,
    backgroundColor: colors.greyFill,
  },
}));
