import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet } from 'react-native';
import { colors, radius, space } from '../theme';
import { IconButton } from './IconButton';
import { Input } from './Input';
import { Row } from './Layout';

export function SearchBox({ placeholder, onScan, ...input }) {
  return (
    <Row style={styles.box}>
      <Search size={18} color={colors.secondary} />
      <Input
        role="searchbox"
        label={placeholder}
        placeholder={placeholder}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={styles.input}
        {...input}
      />
      {Boolean(input.value) && (
        <IconButton
          icon={X}
          iconSize={18}
          label="Clear search"
          onPress={() => input.onChangeText('')}
        />
      )}
      {onScan && (
        <IconButton icon={ScanBarcode} label="Scan" onPress={onScan} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: {
    gap: 0,
    paddingLeft: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
  input: { marginLeft: space.sm, fontSize: 14 },
});
