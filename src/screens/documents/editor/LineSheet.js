import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { AmountRow } from '../../../components/AmountRow';
import { ButtonPair } from '../../../components/ButtonPair';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Layout';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useEdit } from '../../../store/editor';
import { changeLine, removeLine } from '../../../store/editor/lines';
import { useFormat } from '../../../utils/useFormat';
import { ProductLinks } from '../lines/ProductLinks';
import { AmountBox } from './AmountBox';

function Prices({ draft, line, onChange }) {
  const format = useFormat();
  const takesDiscount = DOCUMENT_TYPES[draft.type].price && !line.isInherited;
  return (
    <Card>
      <Row align="flex-start">
        <AmountBox
          fill
          label={`Unit ${priceFieldOf(draft)}`}
          value={line.unitPrice}
          onChange={unitPrice => onChange({ unitPrice })}
        />
        {takesDiscount && (
          <AmountBox
            fill
            label="Line discount"
            value={line.discount}
            onChange={discount => onChange({ discount })}
          />
        )}
      </Row>
      {line.isInherited && (
        <Text variant="caption">
          As agreed on {draft.sources[0].number}, with any discount. Another
          price replaces both.
        </Text>
      )}
      <AmountRow isTotal label="Line total" value={format.money(line.amount)} />
    </Card>
  );
}

/** `line` is priced. It is gone while the sheet slides away after "Remove line". */
export function LineSheet({ toggle, draft, line }) {
  const edit = useEdit();
  // A return is credited at what was charged.
  const isPriced = priceFieldOf(draft) && draft.type !== 'sale_return';

  function remove() {
    toggle.close();
    edit(removeLine, line.key);
  }

  return (
    <Sheet toggle={toggle} title={line?.product.name ?? 'Line removed'}>
      {line && (
        <>
          {isPriced && (
            <Prices
              draft={draft}
              line={line}
              onChange={change => edit(changeLine, line.key, change)}
            />
          )}
          <ProductLinks productId={line.productId} onLeave={toggle.close} />
          <ButtonPair
            secondary={{ label: 'Remove line', onPress: remove }}
            primary={{ label: 'Done', onPress: toggle.close }}
          />
        </>
      )}
    </Sheet>
  );
}
