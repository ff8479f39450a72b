import { unique } from '@nameplate/common/lists';
import { Fact, Facts } from '../../../components/Facts';
import { ShareBar } from '../../../components/ShareBar';
import { useInsightFormat } from '../useInsightFormat';

/** How a customer or a segment has bought, and what is expected of them. */
export function HabitFacts({ insight }) {
  const format = useInsightFormat();
  const { customer, spent, repeatPurchaseRate, priceRange, prediction } =
    insight;
  const { purchases, firstPurchaseOn, lastPurchaseOn, typicalGapDays } =
    insight.purchaseFrequency;
  const prices = unique(
    [priceRange.low, priceRange.high].map(format.wholeMoney),
  );

  return (
    <>
      <Facts>
        <Fact
          label="Purchases"
          value={`${format.count(purchases)} since ${format.date(firstPurchaseOn, 'MMM YYYY')}`}
        />
        <Fact label="Spent" value={format.shortMoney(spent)} />
        <Fact label="Last purchase" value={format.date(lastPurchaseOn)} />
        <Fact label="Price range" value={prices.join(' – ')} />
        {customer && (
          <>
            <Fact label="Typical gap" value={format.days(typicalGapDays)} />
            <Fact
              label="Repeat purchases"
              value={format.percent(repeatPurchaseRate)}
            />
          </>
        )}
        {prediction && (
          <>
            <Fact
              label="Expected in 12 months"
              value={format.roughMoney(prediction.expectedSpend)}
            />
            <Fact
              label="Expected purchases"
              value={format.roughCount(prediction.expectedPurchases)}
            />
          </>
        )}
      </Facts>
      {prediction && (
        <ShareBar
          label="Chance of buying in the next 6 months"
          fraction={prediction.chanceOfBuying}
        />
      )}
    </>
  );
}
