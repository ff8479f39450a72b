import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { totalOf } from '@nameplate/common/lists';
import { isPositive, isZero } from '@nameplate/common/money';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { useRecord } from '../../../api/queries';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Column } from '../../../components/Layout';
import { Stepper } from '../../../components/Stepper';
import { Text } from '../../../components/Text';
import { useEdit, useEditor } from '../../../store/editor';
import { changeLine, countAgain, isCount } from '../../../store/editor/lines';
import { isBundling } from '../../../store/editor/serials';
import { space } from '../../../theme';
import { availableIn } from '../../../utils/stock';
import { useFormat } from '../../../utils/useFormat';
import { LineHeading } from '../lines/LineHeading';
import { LineFrame } from '../lines/LineList';
import { LineTags } from './LineTags';

/** What bounds the line: what is left of its source, or else what the warehouse can give. */
function useLimitNote({ type, warehouseId, source, line }) {
  const format = useFormat();
  const ofSource =
    source && source.type !== 'sale_return'
      ? source.lines.filter(({ productId }) => productId === line.productId)
      : [];
  const { serials, anyWarehouse } = DOCUMENT_TYPES[type];
  const enabled =
    ofSource.length === 0 && (serials === 'stock' || Boolean(anyWarehouse));
  const { data } = useRecord(`/products/${line.productId}`, undefined, {
    enabled,
  });
  const product = data ?? line.product;

  if (ofSource.length > 0)
    return `${format.count(totalOf(ofSource, 'leftQty'))} left`;
  return (
    enabled &&
    product.stock &&
    `${format.count(availableIn(product, warehouseId))}\u00A0available`
  );
}

/** A count of tracked goods is its serials, so there is nothing to step. */
function Quantity({ type, line: { key, product, qty, serials } }) {
  const edit = useEdit();
  const format = useFormat();
  if (isCount({ type }) && product.serialTracked) {
    return (
      <Text variant="figure" style={styles.count}>
        {format.count(qty)}
      </Text>
    );
  }
  return (
    <Stepper
      name={product.name}
      value={qty}
      min={isCount({ type }) ? 0 : Math.max(serials.length, 1)}
      onChange={value => edit(changeLine, key, { qty: value })}
    />
  );
}

function Refusal({ line, seq }) {
  const edit = useEdit();
  const refusal = useEditor(
    editor => editor.refusal?.line === seq && editor.refusal,
  );
  if (!refusal) return null;
  return (
    <Column gap="sm" style={styles.refusal}>
      <Banner icon={CircleAlert} tone="bad">
        {refusal.message}
      </Banner>
      {refusal.code === 'count_again' && (
        <Button
          kind="soft"
          label="Count again"
          onPress={() => edit(countAgain, line.key)}
        />
      )}
    </Column>
  );
}

/** Its props are the line and plain values, so that a change to one line draws only that one. */
export const DraftLine = memo(function Line(props) {
  const { type, line, seq, unitPrice, discount, onOpen } = props;
  const format = useFormat();
  const parts = isBundling(props) ? line.product.components : [];
  const notes = [
    priceFieldOf(props) && `${format.money(unitPrice)} each`,
    isPositive(discount) && `${format.money(discount)} off`,
    useLimitNote(props),
    ...parts.map(part => `${format.count(part.qty * line.qty)} × ${part.name}`),
  ];
  return (
    <LineFrame
      seq={seq}
      heading={
        <LineHeading
          product={line.product}
          notes={notes}
          onPress={() => onOpen({ key: line.key })}
        />
      }
      aside={<Quantity type={type} line={line} />}
    >
      <LineTags
        lacksCost={priceFieldOf(props) === 'cost' && isZero(unitPrice)}
        type={type}
        line={line}
        onOpen={onOpen}
      />
      <Refusal line={line} seq={seq} />
    </LineFrame>
  );
});

const styles = StyleSheet.create({
  count: { paddingHorizontal: space.sm },
  refusal: { marginTop: space.sm },
});
