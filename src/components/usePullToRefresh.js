import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { colors } from '../theme';

/** Spins only for a pull, and not when the screen reloads by itself. */
export function usePullToRefresh(reload) {
  const [isPulled, setIsPulled] = useState(false);
  if (!reload) return undefined;

  function refresh() {
    setIsPulled(true);
    reload().finally(() => setIsPulled(false));
  }
  return (
    <RefreshControl
      refreshing={isPulled}
      onRefresh={refresh}
      colors={[colors.navy]}
    />
  );
}
