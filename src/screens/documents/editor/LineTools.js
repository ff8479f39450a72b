import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { useNavigation, useRoute } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import Search from 'lucide-react-native/icons/search';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { ProductPicker } from '../../../components/pickers/ProductPicker';
import { useEdit } from '../../../store/editor';
import { isPrefilled } from '../../../store/editor/draft';
import { addProduct, isCount, withLines } from '../../../store/editor/lines';
import { isBundling } from '../../../store/editor/serials';
import { space } from '../../../theme';
import { showError } from '../../../utils/toast';
import { useToggle } from '../../../utils/useToggle';
import { addLines, withProducts } from './loadDraft';

const HINTS = {
  purchase: 'Add a product or scan its barcode, then scan each serial.',
  stocktake: 'Scan or add what you count. Products left out stay as they are.',
  assembly: 'Add the bundle to make. Its parts come from its recipe.',
  disassembly: 'Add or scan the bundle to take apart.',
};
const USUAL_HINT = 'Scan a serial or a barcode, or search for a product.';
const NO_BUNDLES = {
  icon: Boxes,
  title: 'No bundles yet',
  message: 'Give a product its parts under Products.',
};

/** AI order entry comes back with its lines as the route's `add`. */
function useProposedLines() {
  const edit = useEdit();
  const navigation = useNavigation();
  const { add } = useRoute().params;
  useEffect(() => {
    if (!add) return;
    navigation.setParams({ add: undefined });
    withProducts(add).then(
      lines => edit(addLines, lines),
      error => showError(error.message),
    );
  }, [add, edit, navigation]);
}

/** The three ways to add lines. */
export function LineTools({ draft, onScan }) {
  const edit = useEdit();
  const navigation = useNavigation();
  const picking = useToggle();
  useProposedLines();
  const tool = { fill: true, kind: 'soft' };

  return (
    <>
      <Row>
        <Button {...tool} icon={Search} label="Search" onPress={picking.open} />
        <Button {...tool} icon={ScanBarcode} label="Scan" onPress={onScan} />
        <Button
          {...tool}
          icon={Sparkles}
          label="AI order"
          onPress={() => navigation.push('OrderEntry', { forEditor: true })}
        />
      </Row>
      {draft.lines.length === 0 && (
        <Text variant="note" align="center" style={styles.hint}>
          {HINTS[draft.type] ?? USUAL_HINT}
        </Text>
      )}
      {isPrefilled(draft) && (
        <Button
          kind="link"
          label="Only some? Start with no lines"
          onPress={() => edit(withLines, [])}
        />
      )}
      <ProductPicker
        toggle={picking}
        warehouseId={draft.warehouseId}
        priceField={priceFieldOf(draft)}
        filter={{
          ...(DOCUMENT_TYPES[draft.type].takesDisabled && { status: 'all' }),
          ...(isBundling(draft) && { bundles: true }),
        }}
        {...(isBundling(draft) && {
          title: 'Choose a bundle',
          empty: NO_BUNDLES,
        })}
        onPick={product => edit(addProduct, product, isCount(draft) ? 0 : 1)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  hint: { padding: space.md },
});
