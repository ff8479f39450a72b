import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isUnreachable } from '../api/client';
import { colors, space } from '../theme';
import { Button } from './Button';
import { IconTile } from './IconTile';
import { Text } from './Text';

/** Says why there is nothing here. `action` is the props of the Button for the next step. */
export function EmptyState({ icon, tone, title, message, action }) {
  return (
    <View style={styles.state}>
      <IconTile icon={icon} tone={tone} side={64} />
      <Text variant="heading" align="center">
        {title}
      </Text>
      {Boolean(message) && (
        <Text variant="note" align="center">
          {message}
        </Text>
      )}
      {action && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

export function ErrorState({ error, onRetry }) {
  const look = isUnreachable(error)
    ? { icon: CloudOff, tone: 'waiting', title: 'No connection' }
    : { icon: CircleAlert, tone: 'bad', title: 'This did not load' };
  return (
    <EmptyState
      {...look}
      message={error.message}
      action={{ label: 'Retry', kind: 'outline', onPress: onRetry }}
    />
  );
}

export function Loading() {
  return (
    <View style={styles.state}>
      <ActivityIndicator
        aria-label="Loading"
        size="large"
        color={colors.slate}
      />
    </View>
  );
}

/** Draws a query's data with `children`, and until then its loading or error state. */
export function Loaded({ query, children }) {
  if (query.data !== undefined) return children(query.data);
  return query.isError ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Loading />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    padding: space.xl,
    gap: space.sm,
    alignItems: 'center',
    justifyContent: 'center',
  },
  action: { marginTop: space.sm, minWidth: 220 },
});
