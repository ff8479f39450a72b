import { ScrollView, StyleSheet } from 'react-native';
import { size, space } from '../theme';
import { usePullToRefresh } from './usePullToRefresh';

/** A scrolling column of cards. */
export function Page({ onRefresh, children, ...props }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      refreshControl={usePullToRefresh(onRefresh)}
      contentContainerStyle={pageStyles.content}
      {...props}
    >
      {children}
    </ScrollView>
  );
}

export const pageStyles = StyleSheet.create({
  // The end scrolls clear of a round button.
  content: {
    flexGrow: 1,
    gap: 10,
    padding: space.lg,
    paddingTop: space.md,
    paddingBottom: size.roundButton + 2 * space.lg,
  },
});
