import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, space } from '../theme';
import { ButtonPair } from './ButtonPair';
import { Header } from './Header';
import { Column } from './Layout';
import { OfflineBanner } from './OfflineBanner';
import { RoundButton } from './RoundButton';

/**
 * The frame of every inner screen. Its child is a Page, a PagedList or Tabs.
 *
 * action       an IconButton's props, for the title band
 * toolbar      search and filters, on white under the header
 * primary, secondary  a Button's props, for the fixed pair at the foot
 * roundButton  an IconButton's props, for the floating main action
 */
export function Screen({
  title,
  action,
  toolbar,
  primary,
  secondary,
  roundButton,
  children,
}) {
  return (
    <View
      style={[styles.screen, { paddingBottom: useSafeAreaInsets().bottom }]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.screen}>
        <Header title={title} action={action} />
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        <OfflineBanner style={styles.offline} />
        <Column fill>
          {children}
          {roundButton && <RoundButton {...roundButton} />}
        </Column>
        {(primary || secondary) && (
          <ButtonPair
            primary={primary}
            secondary={secondary}
            style={styles.footer}
          />
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: {
    gap: space.xs,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    paddingBottom: space.xs,
    backgroundColor: colors.white,
  },
  offline: { paddingHorizontal: space.lg, borderRadius: 0 },
  footer: {
    borderTopWidth: 1,
    borderColor: colors.line,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
    paddingBottom: space.md,
  },
});
