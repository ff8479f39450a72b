import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { useEffect, useRef } from 'react';
import {
  BackHandler,
  Keyboard,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, space } from '../theme';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { InSheet } from './sheetContext';

const TALL = ['94%'];

const Backdrop = props => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />
);
const Background = ({ style }) => <View style={[style, styles.background]} />;

/**
 * A panel from the bottom, shown while its `toggle` is open. It is as high as its
 * content; a `tall` one fills the screen, for a PagedList.
 */
export function Sheet({ toggle: { isOpen, close }, title, tall, children }) {
  const modal = useRef(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!isOpen) return undefined;
    const sheet = modal.current;
    Keyboard.dismiss();
    sheet.present();
    const back =
      Platform.OS === 'android'
        ? BackHandler.addEventListener('hardwareBackPress', () => {
            close();
            return true;
          })
        : null;
    return () => {
      back?.remove();
      sheet.close();
    };
  }, [isOpen, close]);

  const content = (
    <InSheet value={true}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[tall && styles.tall, { paddingBottom: insets.bottom }]}
      >
        <Row style={styles.heading}>
          <Text variant="figure" role="heading" aria-level={2} fill>
            {title}
          </Text>
          <IconButton icon={X} label="Close" onPress={close} />
        </Row>
        {tall ? children : <View style={styles.body}>{children}</View>}
      </View>
    </InSheet>
  );

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      enableDynamicSizing={!tall}
      snapPoints={tall ? TALL : undefined}
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      handleComponent={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      onDismiss={close}
    >
      {tall ? (
        content
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {content}
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  background: {
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.page,
  },
  tall: { flex: 1 },
  heading: { paddingLeft: space.lg, padding: space.sm },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
