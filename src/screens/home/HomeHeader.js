import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import PackageSearch from 'lucide-react-native/icons/package-search';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Store from 'lucide-react-native/icons/store';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { QuickCard } from '../../components/QuickCard';
import { StoreSwitcher } from '../../components/StoreSwitcher';
import { Text } from '../../components/Text';
import { useSession } from '../../store/session';
import { colors, radius, space } from '../../theme';

export function HomeHeader() {
  const { navigate } = useNavigation();
  const stores = useSession(session => session.stores);
  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <View style={styles.backdrop} />
      <Row style={styles.bar}>
        <Store size={20} color={colors.white} />
        <Column fill>
          {stores.length > 1 ? (
            <StoreSwitcher onNavy />
          ) : (
            <Text variant="heading" color={colors.white} numberOfLines={1}>
              {stores[0].name}
            </Text>
          )}
        </Column>
        <IconButton
          icon={CircleUser}
          label="Settings"
          color={colors.white}
          onPress={() => navigate('Settings')}
        />
      </Row>
      <Row align="stretch" style={styles.cards}>
        <QuickCard
          label="New sale"
          icon={ShoppingCart}
          onPress={() =>
            navigate('DocumentEditor', { start: { type: 'sale' } })
          }
        />
        <QuickCard
          label="Stock lookup"
          icon={PackageSearch}
          onPress={() => navigate('StockLookup')}
        />
        <QuickCard
          label="AI order"
          icon={Sparkles}
          onPress={() => navigate('OrderEntry')}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  // Both lie above what follows them, which the open store list covers.
  header: { zIndex: 1 },
  bar: {
    zIndex: 1,
    paddingLeft: space.lg + space.xs,
    paddingRight: space.sm,
    paddingVertical: 10,
  },
  backdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    bottom: 52,
    backgroundColor: colors.navy,
    borderBottomLeftRadius: radius.large,
    borderBottomRightRadius: radius.large,
  },
  cards: { paddingHorizontal: space.lg, paddingBottom: space.xs },
});
