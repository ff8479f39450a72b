import { Screen } from '../../components/Screen';
import { ProfitTab } from './tabs/ProfitTab';

export function StoreProfitScreen({ route }) {
  const { storeId, name, period } = route.params;
  return (
    <Screen title={`Profit: ${name}`}>
      <ProfitTab storeId={storeId} firstPeriod={period} />
    </Screen>
  );
}
