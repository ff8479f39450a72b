import { Portal } from '@gorhom/portal';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { colors, radius, shadows, space } from '../theme';
import { ButtonPair } from './ButtonPair';
import { IconTile } from './IconTile';
import { Column } from './Layout';
import { Text } from './Text';
import { useCovering } from './useCovering';

/**
 * A question or result in the middle of the screen. Changing its props takes one
 * dialog from confirm through working (`primary.isBusy`) to done. It is no native
 * Modal, which would hide the toasts and which iOS shows only one at a time.
 */
export function Dialog({
  toggle,
  icon,
  tone,
  title,
  message,
  primary,
  secondary,
  children,
}) {
  const dismiss = () => !primary.isBusy && toggle.close();
  useCovering({ isOpen: toggle.isOpen, close: dismiss });
  if (!toggle.isOpen) return null;

  return (
    <Portal>
      <KeyboardAvoidingView
        role="dialog"
        aria-modal
        aria-label={title}
        behavior="padding"
        style={[StyleSheet.absoluteFill, styles.scrim]}
      >
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <View style={styles.dialog}>
            <Column gap="sm" style={styles.question}>
              <IconTile icon={icon} tone={tone} side={56} />
              <Text
                variant="figure"
                role="heading"
                aria-level={2}
                align="center"
              >
                {title}
              </Text>
              {Boolean(message) && (
                <Text variant="note" align="center">
                  {message}
                </Text>
              )}
            </Column>
            {children}
            <ButtonPair
              primary={primary}
              secondary={{
                label: 'Cancel',
                disabled: primary.isBusy,
                onPress: dismiss,
                ...secondary,
              }}
            />
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Portal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    padding: space.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
  dialog: {
    ...shadows.raised,
    width: '100%',
    maxWidth: 350,
    padding: space.lg,
    gap: space.lg,
    borderRadius: radius.large,
    backgroundColor: colors.white,
  },
  question: { alignItems: 'center', paddingTop: space.sm },
});
