import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import type { ReactElement } from 'react';
import { KeyboardAvoidingView, Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { SheetFrameProps } from './types';

/** A modal of its own keeps the screen's React context, which the library's portal would lose. */
export function SheetFrame({ label, background, onClose, children }: SheetFrameProps): ReactElement {
  const insets = useSafeAreaInsets();
  // The sheet never closes by itself: its owner may first want to ask about unsaved text.
  const backdrop = (props: BottomSheetBackdropProps): ReactElement => (
    <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} pressBehavior={0} onPress={onClose} />
  );
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <GestureHandlerRootView style={styles.fill} accessibilityViewIsModal aria-label={label}>
          <BottomSheet
            accessible={false}
            topInset={insets.top + 16}
            backdropComponent={backdrop}
            handleComponent={null}
            backgroundStyle={[styles.top, { backgroundColor: background }]}
          >
            <BottomSheetScrollView
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={{ paddingBottom: insets.bottom }}
            >
              {children}
            </BottomSheetScrollView>
          </BottomSheet>
        </GestureHandlerRootView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, top: { borderRadius: 30 } });
