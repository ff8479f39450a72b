import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import { Chip, ChipRow } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { ListRow, RowCard } from '../../components/ListRow';
import { ProductIcon } from '../../components/ProductIcon';
import { useFormat } from '../../utils/useFormat';

function SerialChips({ serials }) {
  const { navigate } = useNavigation();
  return (
    <ChipRow>
      {serials.map(serial => (
        <Chip
          key={serial}
          icon={Barcode}
          label={serial}
          onPress={() => navigate('SerialTrace', { serial })}
        />
      ))}
    </ChipRow>
  );
}

/** The goods of a claim, each with its share of the subsidy. */
export function ClaimLines({ lines }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  return (
    <RowCard>
      {lines.map(
        ({ seq, productId, name, subsidyCategory, amount, serials }) => (
          <Column key={seq}>
            <ListRow
              lead={<ProductIcon product={{ name }} />}
              title={name}
              note={subsidyCategory}
              value={format.money(amount)}
              onPress={() => navigate('Product', { id: productId })}
            />
            {serials.length > 0 && <SerialChips serials={serials} />}
          </Column>
        ),
      )}
    </RowCard>
  );
}
