import { useNavigation } from '@react-navigation/native';
import ShoppingCart from 'lucide-react-native/icons/shopping-cart';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { ShareBar } from '../../../components/ShareBar';
import { EmptyState } from '../../../components/States';
import { AccuracyCard } from '../AccuracyCard';
import { AppliancesCard } from '../AppliancesCard';
import { CustomerHeading } from '../CustomerHeading';
import { CallCard } from '../calls/CallCard';
import { SuggestionCard } from '../calls/SuggestionCard';
import { Suggestions } from '../calls/Suggestions';
import { ComparisonCard } from '../segments/ComparisonCard';
import { useInsightFormat } from '../useInsightFormat';
import { HabitFacts } from './HabitFacts';

function Preferences({ title, items }) {
  const format = useInsightFormat();
  if (items.length === 0) return null;
  return (
    <Card title={title}>
      {items.map(({ name, share, everyoneShare }) => (
        <ShareBar
          key={name}
          label={name}
          note={everyoneShare && `everyone ${format.percent(everyoneShare)}`}
          fraction={share}
        />
      ))}
    </Card>
  );
}

function FirstCalls({ insight: { suggestions, segment } }) {
  if (suggestions.length === 0) return null;
  return (
    <>
      <SectionTitle>Call these first</SectionTitle>
      {suggestions.map(call => (
        <CallCard
          key={call.customer.id}
          suggestion={call}
          storeId={segment.storeId}
        />
      ))}
    </>
  );
}

/** An insight into a customer or a segment, fresh or saved. */
export function InsightReport({ insight }) {
  const { navigate } = useNavigation();
  const { name, customer, comparison, suggestions } = insight;
  if (insight.purchaseFrequency.purchases === 0) {
    return (
      <EmptyState
        icon={ShoppingCart}
        title="No purchases yet"
        message="An insight starts from the first sale that is kept."
      />
    );
  }

  const openCall = () => navigate('Call', { customerId: customer.id });
  return (
    <>
      {comparison && <ComparisonCard name={name} comparison={comparison} />}
      <Card>
        {customer && <CustomerHeading customer={customer} />}
        <HabitFacts insight={insight} />
      </Card>
      {customer ? (
        <Suggestions
          customer={customer}
          suggestions={suggestions}
          action={{ label: 'Contact', onPress: openCall }}
        />
      ) : (
        <>
          <SectionTitle>Suggested campaign</SectionTitle>
          <SuggestionCard suggestion={insight.campaign} />
        </>
      )}
      <AppliancesCard appliances={insight.appliances} />
      <Preferences
        title="Preferred categories"
        items={insight.preferredCategories}
      />
      <Preferences title="Preferred brands" items={insight.preferredBrands} />
      {!customer && <FirstCalls insight={insight} />}
      <AccuracyCard accuracy={insight.accuracy} />
    </>
  );
}
