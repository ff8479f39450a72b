import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import X from 'lucide-react-native/icons/x';
import { useEffect, useId, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radius, size, space } from '../theme';
import { ButtonPair } from './ButtonPair';
import { IconButton } from './IconButton';
import { Row } from './Layout';
import { Text } from './Text';
import { InSheet } from './sheetContext';
import { useCovering } from './useCovering';

const TALL = ['100%'];
const SLIDE = { duration: 200 };

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    style={[props.style, styles.backdrop]}
  />
);
const Background = ({ style }) => <View style={[style, styles.background]} />;

function Panel({ toggle: { isOpen, close }, title, tall, buttons, children }) {
  const sheet = useRef(null);
  const insets = useSafeAreaInsets();
  useEffect(() => {
    if (!isOpen) sheet.current.close();
  }, [isOpen]);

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
        {buttons && <ButtonPair {...buttons} style={styles.footer} />}
      </View>
    </InSheet>
  );

  return (
    <View
      aria-hidden={!isOpen}
      style={[StyleSheet.absoluteFill, !isOpen && styles.leaving]}
    >
      <BottomSheet
        ref={sheet}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enableDynamicSizing={!tall}
        enablePanDownToClose
        snapPoints={tall ? TALL : undefined}
        topInset={insets.top + size.band}
        animationConfigs={SLIDE}
        keyboardBlurBehavior="restore"
        handleComponent={null}
        backdropComponent={Backdrop}
        backgroundComponent={Background}
        onClose={isOpen ? close : undefined}
      >
        {tall ? (
          content
        ) : (
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            {content}
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}

/**
 * A panel from the bottom, shown while its `toggle` is open. It is as high as its
 * content; a `tall` one fills the screen, for a PagedList, and may end in a fixed
 * pair of `buttons`.
 */
export function Sheet(props) {
  const { isOpen } = props.toggle;
  // The library ignores a close or an open that comes mid-slide. So each opening
  // gets a panel of its own, which is taken away once it has had time to leave.
  const [panelKey, setPanelKey] = useState(0);
  const id = useId();
  useCovering(props.toggle);
  useEffect(() => {
    if (isOpen) {
      setPanelKey(key => key + 1);
      return undefined;
    }
    const timer = setTimeout(() => setPanelKey(0), SLIDE.duration);
    return () => clearTimeout(timer);
  }, [isOpen]);

  if (!panelKey) return null;
  return (
    <Portal>
      <Panel key={`${id} ${panelKey}`} {...props} />
    </Portal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.text },
  background: {
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    backgroundColor: colors.page,
  },
  leaving: { pointerEvents: 'none' },
  tall: { flex: 1 },
  heading: { paddingLeft: space.lg, padding: space.sm },
  footer: { paddingHorizontal: space.lg, paddingVertical: space.md },
  body: { padding: space.lg, paddingTop: space.xs, gap: space.md },
});
