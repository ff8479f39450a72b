import { MAX_PART_QTY } from '@nameplate/common/schemas/products';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Layout';
import { Stepper } from '../../components/Stepper';
import { Text } from '../../components/Text';
import { FieldFrame } from '../../components/forms/FieldFrame';
import { SwitchField, useField } from '../../components/forms/fields';
import { ProductPicker } from '../../components/pickers/ProductPicker';
import { useToggle } from '../../utils/useToggle';

/** A list of other products, each with a quantity if it `isCounted`. */
function ProductsField({ form, name, addLabel, isCounted }) {
  const { value: links, onChange, error } = useField(form, name);
  const picker = useToggle();

  function add(product) {
    if (links.some(link => link.productId === product.id)) return;
    onChange([...links, { productId: product.id, name: product.name, qty: 1 }]);
  }
  const remove = link => onChange(links.filter(other => other !== link));
  const count = (link, qty) =>
    onChange(links.map(other => (other === link ? { ...link, qty } : other)));

  return (
    <FieldFrame error={error}>
      {links.map(link => (
        <Row key={link.productId} gap="xs">
          <Text fill>{link.name}</Text>
          {isCounted && (
            <Stepper
              name={link.name}
              value={link.qty}
              max={MAX_PART_QTY}
              onChange={qty => count(link, qty)}
            />
          )}
          <IconButton
            icon={X}
            iconSize={18}
            label={`Remove ${link.name}`}
            onPress={() => remove(link)}
          />
        </Row>
      ))}
      <Button kind="soft" icon={Plus} label={addLabel} onPress={picker.open} />
      <ProductPicker toggle={picker} onPick={add} />
    </FieldFrame>
  );
}

export function FitsFields({ form }) {
  return (
    <Card>
      <SwitchField
        form={form}
        name="isAccessory"
        label="Accessory"
        hint="It is shown with the products that it fits."
      />
      {form.watch('isAccessory') && (
        <ProductsField form={form} name="fits" addLabel="Add what it fits" />
      )}
    </Card>
  );
}

export function RecipeFields({ form }) {
  return (
    <Card title="Bundle recipe">
      <Text variant="caption">
        The parts of one bundle. An assembly puts them together, and a
        disassembly takes them apart.
      </Text>
      <ProductsField
        isCounted
        form={form}
        name="components"
        addLabel="Add a part"
      />
    </Card>
  );
}
