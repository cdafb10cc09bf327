import { createContext, useContext } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import Modal from 'react-native-modal';
import { useSafeAreaFrame, useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing, useIsMotionReduced, useTheme } from '../theme';
import { Toast } from './Toast';
import { useSheetStack } from './useSheetStack';

const SheetContext = createContext(null);

/** `entering` or `shown` inside a sheet, and null elsewhere. */
export const SheetStatusContext = createContext(null);

/**
 * Returns the functions that control the app's one bottom sheet:
 * - `openSheet(element)` shows `element` instead of any open sheet, and returns its key.
 * - `updateSheet(key, element)` replaces that sheet's element, for useLiveSheet. Null closes it.
 * - `pushSheet(element, key)` shows it over the open sheet, which keeps its state. It replaces a
 *   sheet that was pushed with the same optional `key`.
 * - `closeSheet()` closes the top sheet.
 * - `closeAllSheets()` resolves once they are hidden. iOS presents a share sheet, a picker or a
 *   modal screen only after that.
 */
export function useSheet() {
  return useContext(SheetContext);
}

/** Unlike the default backdrop, this is not an unlabelled stop for screen readers. */
function Backdrop({ onPress }) {
  const { colors } = useTheme();
  return (
    <Pressable
      aria-hidden
      accessible={false}
      style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      onPress={onPress}
    />
  );
}

/** Hosts every sheet in one modal, because iOS cannot present two modals at once. */
export function SheetProvider({ children }) {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isMotionReduced = useIsMotionReduced();
  const { sheets, isVisible, status, controls, modalHandlers } = useSheetStack();

  return (
    <SheetContext value={controls}>
      {children}
      {!isVisible && <Toast />}
      <Modal
        isVisible={isVisible}
        animationIn={isMotionReduced ? 'fadeIn' : 'slideInUp'}
        animationOut={isMotionReduced ? 'fadeOut' : 'slideOutDown'}
        animationInTiming={240}
        animationOutTiming={180}
        backdropTransitionInTiming={240}
        backdropTransitionOutTiming={180}
        useNativeDriver
        hideModalContentWhileAnimating
        customBackdrop={<Backdrop onPress={controls.closeSheet} />}
        backdropOpacity={1}
        deviceHeight={frame.height}
        deviceWidth={frame.width}
        statusBarTranslucent
        navigationBarTranslucent
        style={styles.modal}
        onBackButtonPress={controls.closeSheet}
        {...modalHandlers}
      >
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.host, { paddingTop: insets.top + spacing.sm }]}
        >
          {sheets.map(({ key, element }, index) => (
            // A closing sheet takes no touches, so a double tap cannot repeat its action.
            <View
              key={key}
              style={[
                styles.sheet,
                index < sheets.length - 1 && styles.covered,
                !isVisible && styles.closing,
              ]}
            >
              <SheetStatusContext value={status}>{element}</SheetStatusContext>
            </View>
          ))}
          {isVisible && <Toast isOverSheet />}
        </KeyboardAvoidingView>
      </Modal>
    </SheetContext>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  host: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: { flexShrink: 1 },
  covered: { display: 'none' },
  closing: { pointerEvents: 'none' },
});
