import { RESTOCK_DAYS } from '@nameplate/common/analytics';
import Megaphone from 'lucide-react-native/icons/megaphone';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { ListRow, RowCard } from '../../../components/ListRow';
import { StoreSwitcher } from '../../../components/StoreSwitcher';
import { AskingScreen } from '../../../components/ai/AskingScreen';
import { PickerBox } from '../../../components/forms/PickerBox';
import { ProductPicker } from '../../../components/pickers/ProductPicker';
import { optionsFrom } from '../../../utils/options';
import { useToggle } from '../../../utils/useToggle';
import { useAsking } from '../useAsking';
import { CategoryBox } from './CategoryBox';

const SCOPES = optionsFrom({
  all: 'Everything',
  category: 'A category',
  product: 'A product',
});

export function ForecastsScreen() {
  const asking = useAsking('/ai/forecast', 'Forecast');
  const picker = useToggle();
  const [scope, setScope] = useState('all');
  const [category, setCategory] = useState();
  const [product, setProduct] = useState();
  const subject = {
    all: {},
    category: category && { category },
    product: product && { productId: product.id },
  }[scope];

  return (
    <AskingScreen
      title="AI forecast"
      kind="forecast"
      onOpen={asking.open}
      footer={{ primary: asking.buttonFor('Make the forecast', subject) }}
    >
      <StoreSwitcher />
      <Card title="What to forecast">
        <ChoiceChips wrap options={SCOPES} value={scope} onChange={setScope} />
        {scope === 'category' && (
          <CategoryBox value={category} onChange={setCategory} />
        )}
        {scope === 'product' && (
          <PickerBox
            label="Product"
            text={product?.name}
            onPress={picker.open}
          />
        )}
      </Card>
      <RowCard>
        <ListRow
          icon={TrendingUp}
          title="The coming year"
          note="With its seasons and a likely range"
        />
        <ListRow
          icon={PackagePlus}
          title="What to restock"
          note={`For open pre-orders and the next ${RESTOCK_DAYS} days`}
        />
        <ListRow
          icon={Megaphone}
          title="What to promote"
          note="Stock that is moving slowly"
        />
      </RowCard>
      <ProductPicker toggle={picker} onPick={setProduct} />
    </AskingScreen>
  );
}
