import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { BackHandler, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { palette, radius, space } from '@/constants/theme';
import { footerSlot } from './footerSlot';
import { SheetContent, type SheetProps } from './SheetContent';
import { SheetFooter } from './SheetFooter';
import { SheetInput } from './SheetInput';
import { TextInputContext } from './textInput';

const SHEET_INPUT = { Input: SheetInput };

function backdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

export function Sheet({ footer, ...content }: SheetProps): ReactNode {
  const { onClose } = content;
  const modal = useRef<BottomSheetModal>(null);
  const mounted = useRef(false);
  const [footerHeight, setFooterHeight] = useState(0);
  const [slot] = useState(footerSlot);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    mounted.current = true;
    modal.current?.present();
    return () => void (mounted.current = false);
  }, []);

  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => back.remove();
  }, [onClose]);

  useEffect(() => {
    slot.fill(
      <SheetFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {footer}
      </SheetFooter>,
    );
  }, [slot, footer]);

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      stackBehavior="push"
      topInset={top + space.gutter}
      keyboardBlurBehavior="restore"
      backdropComponent={backdrop}
      footerComponent={slot.Pinned}
      backgroundStyle={styles.sheet}
      // The library also reports the end of the slide that follows unmounting, when another sheet may be open.
      onDismiss={() => mounted.current && onClose()}
    >
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: footerHeight }}
      >
        <TextInputContext value={SHEET_INPUT}>
          <SheetContent {...content} />
        </TextInputContext>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({ sheet: { borderRadius: radius.card, backgroundColor: palette.card } });
