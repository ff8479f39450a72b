import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Menu from 'lucide-react-native/icons/menu';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MENU_AREAS } from '../config/areas';
import { useSession } from '../store/session';
import { colors, size, space } from '../theme';
import { useFormat } from '../utils/useFormat';
import { useToggle } from '../utils/useToggle';
import { AreaGrid } from './AreaGrid';
import { Card } from './Card';
import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Logo } from './Logo';
import { Sheet } from './Sheet';
import { Text } from './Text';

export function Header({ title, action }) {
  const navigation = useNavigation();
  const format = useFormat();
  const menu = useToggle();
  const { user, stores, storeId } = useSession();
  const storeName =
    stores.find(store => store.id === storeId)?.name ?? 'All stores';
  const greeting = { color: colors.white, align: 'right', numberOfLines: 1 };

  function openArea(screen) {
    menu.close();
    navigation.navigate(screen, undefined, { pop: true });
  }

  return (
    <View style={[styles.header, { paddingTop: useSafeAreaInsets().top }]}>
      <Row style={styles.brandBand}>
        <Logo width={28} />
        <Text variant="figure" color={colors.white}>
          Nameplate
        </Text>
        <Column fill>
          <Text variant="tag" {...greeting}>
            Hello, {user.name.split(' ')[0]}
          </Text>
          <Text variant="caption" {...greeting}>
            {storeName} · {format.date(format.today(), 'ddd D MMM')}
          </Text>
        </Column>
      </Row>
      <Row style={styles.titleBand}>
        <IconButton
          icon={ArrowLeft}
          label="Back"
          color={colors.white}
          onPress={navigation.goBack}
        />
        <Text
          variant="heading"
          role="heading"
          color={colors.white}
          numberOfLines={1}
          fill
        >
          {title}
        </Text>
        {action && (
          <IconButton color={colors.white} iconSize={20} {...action} />
        )}
        <IconButton
          icon={Menu}
          label="Menu"
          color={colors.white}
          onPress={menu.open}
        />
      </Row>
      <Sheet toggle={menu} title="Go to">
        <Card>
          <AreaGrid areas={MENU_AREAS} onOpen={openArea} />
        </Card>
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.navy },
  brandBand: { minHeight: size.band, paddingHorizontal: space.lg },
  titleBand: {
    minHeight: size.band,
    gap: 0,
    paddingHorizontal: space.xs,
    backgroundColor: colors.slate,
  },
});
