import { resolveCode } from '../../api/codes';
import { ScannerView } from '../../components/scanner/ScannerView';
import { isOnline } from '../../store/connection';

function placeOf({ unit, product, document }) {
  if (unit) return ['SerialTrace', { serial: unit.serial }];
  if (document) return ['Document', { id: document.id }];
  return product && ['Product', { id: product.id }];
}

const unknown = code =>
  isOnline()
    ? `Nothing here has the code ${code}.`
    : `This phone does not know ${code}. Try again when online.`;

/** Opens whatever is scanned, in its own place on the stack. */
export function ScannerScreen({ navigation }) {
  async function open(code) {
    const place = placeOf(await resolveCode(code));
    if (!place) return { tone: 'bad', message: unknown(code) };
    navigation.replace(...place);
    return { tone: 'good', message: code };
  }

  return (
    <ScannerView
      title="Scan"
      summary="A serial, barcode or document"
      onCode={open}
      onClose={navigation.goBack}
    />
  );
}
