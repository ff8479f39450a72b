import { dotted } from '@nameplate/common/prose';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import { useWatch } from 'react-hook-form';
import { useRecord } from '../../api/queries';
import { Chip, ChipRow } from '../../components/Chips';
import { TextField } from '../../components/forms/fields';
import { useToggle } from '../../utils/useToggle';
import { SerialScanner } from './SerialScanner';
import { fillIn } from './fillIn';

const MOST_OFFERED = 20;

/** Offers the `goods` of a sale to choose from, or without them the units that the customer owns. */
export function ApplianceFields({ form, goods }) {
  const scanner = useToggle();
  const { customerId, appliance, serial } = useWatch({ control: form.control });
  const owned = useRecord(
    '/serials',
    { customerId, limit: MOST_OFFERED },
    {
      enabled: Boolean(customerId) && !goods,
      select: ({ items }) =>
        items.map(unit => ({
          appliance: unit.productName,
          serial: unit.serial,
        })),
    },
  );
  const offers = (goods ?? owned.data ?? []).slice(0, MOST_OFFERED);

  return (
    <>
      <ChipRow>
        <Chip icon={ScanBarcode} label="Scan" onPress={scanner.open} />
        {offers.map((offer, index) => (
          <Chip
            key={index}
            role="radio"
            label={dotted(offer.appliance, offer.serial)}
            isSelected={
              offer.serial === serial && offer.appliance === appliance
            }
            onPress={() => fillIn(form, offer)}
          />
        ))}
      </ChipRow>
      <TextField
        form={form}
        name="serial"
        label="Serial"
        hint="One that we did not sell is kept as a note."
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField form={form} name="appliance" label="Kind and model" />
      <SerialScanner
        toggle={scanner}
        onSerial={code => fillIn(form, { serial: code })}
      />
    </>
  );
}
