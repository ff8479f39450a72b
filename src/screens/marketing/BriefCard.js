import {
  MARKETING_TONES,
  MARKETING_TYPES,
} from '@nameplate/common/schemas/marketing';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/Chips';
import { Column } from '../../components/Layout';
import { PickerBox } from '../../components/forms/PickerBox';
import { ProductPicker } from '../../components/pickers/ProductPicker';
import { optionsFrom } from '../../utils/options';
import { useToggle } from '../../utils/useToggle';

const TYPES = optionsFrom(MARKETING_TYPES);
const TONES = [
  { value: null, label: 'Any tone' },
  ...optionsFrom(MARKETING_TONES),
];

export function BriefCard({ brief, onChange }) {
  const picker = useToggle();
  const { data: product } = useRecord(
    `/products/${brief.productId}`,
    undefined,
    {
      enabled: Boolean(brief.productId),
    },
  );
  return (
    <Card>
      <PickerBox
        label="Product"
        placeholder="Choose a product"
        text={product?.name}
        onPress={picker.open}
      />
      <Column>
        <ChoiceChips
          options={TYPES}
          value={brief.type}
          onChange={type => onChange({ type })}
        />
        <ChoiceChips
          options={TONES}
          value={brief.tone}
          onChange={tone => onChange({ tone })}
        />
      </Column>
      <ProductPicker
        toggle={picker}
        onPick={({ id }) => onChange({ productId: id })}
      />
    </Card>
  );
}
