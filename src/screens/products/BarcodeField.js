import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { TextField } from '../../components/forms/fields';
import { Scanner } from '../../components/scanner/Scanner';
import { useToggle } from '../../utils/useToggle';

export function BarcodeField({ form }) {
  const scanner = useToggle();

  function fillIn(code) {
    form.setValue('barcode', code, { shouldDirty: true, shouldValidate: true });
    scanner.close();
    return { tone: 'good', message: code };
  }

  return (
    <>
      <TextField
        form={form}
        name="barcode"
        label="Barcode"
        autoCapitalize="characters"
        autoCorrect={false}
        action={{
          icon: ScanBarcode,
          label: 'Scan the barcode',
          onPress: scanner.open,
        }}
      />
      <Scanner toggle={scanner} title="Scan the barcode" onCode={fillIn} />
    </>
  );
}
