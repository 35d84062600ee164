import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
} from '@gorhom/bottom-sheet';
import { Portal, PortalHost } from '@gorhom/portal';
import {
  type PropsWithChildren,
  useCallback,
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
} from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { useErrorScroll } from '../hooks/useErrorScroll';
import { useScrollEdge } from '../hooks/useScrollEdge';
import { createStylesHook, radii, spacing } from '../theme';
import { InvalidFieldsContext } from './Field';
import { SheetContext } from './SheetFooter';
import { useRegisterSheet } from './SheetHost';
import { Text } from './Text';

const CLOSE_DURATION_MS = 200;
const FIELD_LABEL_CLEARANCE = 56;
const HANDLE_HEIGHT = 24;

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  onClose(): void;
  title: string;
  /** Keeps `title` for screen readers only, where the content draws its own heading. */
  isTitleHidden?: boolean;
  /** Blocks the backdrop, dragging and Android Back while an action is in progress. */
  isLocked?: boolean;
}

function SheetBackground({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

function MountedSheet({ isOpen, onClose, title, isTitleHidden, isLocked, children }: SheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const scrollRef = useRef<BottomSheetScrollViewMethods>(null);
  const contentRef = useRef<View>(null);
  const footerHostName = useId();
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const topInset = insets.top + spacing.sm;
  const paddingBottom = footerHeight > 0 ? spacing.xs : Math.max(insets.bottom, spacing.lg);
  // The library's own sizing counts only the scroll view, and its footer covers the content.
  const fullHeight = HANDLE_HEIGHT + contentHeight + paddingBottom + footerHeight;
  const maxHeight = useSafeAreaFrame().height - topInset;
  const isScrollable = fullHeight > maxHeight;
  const snapPoints = useMemo(() => [Math.min(fullHeight, maxHeight)], [fullHeight, maxHeight]);
  const { invalidFields, scrollToFirstError } = useErrorScroll(scrollRef, contentRef);
  const { scrollEdge, onScroll } = useScrollEdge();
  useRegisterSheet(isOpen);
  useAnnouncement(isOpen ? title : undefined);

  // A tall sheet shrinks above the keyboard, which can leave the focused field out of view.
  function revealFocusedField() {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current!, (_left, top) =>
      scrollRef.current?.scrollTo({ y: Math.max(top - FIELD_LABEL_CLEARANCE, 0), animated: false }),
    );
  }

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close({ duration: CLOSE_DURATION_MS });
    }
  }, [isOpen]);

  useEffect(() => {
    if (Platform.OS === 'android' && isOpen) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        if (!isLocked) {
          onClose();
        }
        return true;
      });
      return () => subscription.remove();
    }
  }, [isOpen, isLocked, onClose]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        style={[props.style, styles.backdrop]}
        opacity={1}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isLocked ? 'none' : 'close'}
        accessibilityLabel="Dismiss"
      />
    ),
    [isLocked, styles],
  );

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!isOpen}
      onAccessibilityEscape={isLocked ? undefined : onClose}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={topInset}
        enablePanDownToClose={!isLocked}
        keyboardBlurBehavior="restore"
        backdropComponent={renderBackdrop}
        backgroundComponent={SheetBackground}
        handleComponent={SheetHandle}
        enableDynamicSizing={false}
        snapPoints={snapPoints}
        onClose={isOpen ? onClose : undefined}
      >
        <View style={styles.scrollEdge}>{scrollEdge}</View>
        <BottomSheetScrollView
          onScroll={onScroll}
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          onLayout={revealFocusedField}
          contentContainerStyle={{ paddingBottom }}
        >
          <View
            ref={contentRef}
            collapsable={false}
            onLayout={event => setContentHeight(event.nativeEvent.layout.height)}
            style={styles.content}
          >
            {!isTitleHidden && (
              <Text variant="title" role="heading">
                {title}
              </Text>
            )}
            <SheetContext value={{ footerHostName, isScrollable, scrollToFirstError }}>
              <InvalidFieldsContext value={invalidFields}>{children}</InvalidFieldsContext>
            </SheetContext>
          </View>
        </BottomSheetScrollView>
        <View onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}>
          <PortalHost name={footerHostName} />
        </View>
      </BottomSheet>
    </View>
  );
}

/**
 * A modal bottom sheet, sized to its content and drawn above the navigator. Its children render
 * in a portal, so keep the state of a text input in a component inside the sheet. Put its
 * actions in a `SheetFooter`.
 */
export function Sheet(props: SheetProps) {
  const { isOpen } = props;
  // The portal host renders every sheet in one array, so each key must be unique in the app.
  const sheetId = useId();
  const [wasOpen, setWasOpen] = useState(isOpen);
  const [isMounted, setIsMounted] = useState(isOpen);
  const [openCount, setOpenCount] = useState(0);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setIsMounted(true);
      setOpenCount(openCount + 1);
    }
  }

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
    } else if (isMounted) {
      const timer = setTimeout(() => setIsMounted(false), CLOSE_DURATION_MS);
      return () => clearTimeout(timer);
    }
  }, [isOpen, isMounted]);

  return isMounted ? (
    <Portal>
      <MountedSheet key={`${sheetId}:${openCount}`} {...props} />
    </Portal>
  ) : null;
}

const useStyles = createStylesHook(({ colors }) => ({
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  backdrop: { backgroundColor: colors.scrim },
  // Out of the flow, so that it adds nothing to the sheet's height.
  scrollEdge: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  closing: { pointerEvents: 'none' },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: (HANDLE_HEIGHT - 4) / 2,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.xs },
}));
