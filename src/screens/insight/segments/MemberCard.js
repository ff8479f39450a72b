import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Facts';
import { StandingPill } from '../pills';
import { useInsightFormat } from '../useInsightFormat';

export function MemberCard({ member, onPress }) {
  const format = useInsightFormat();
  return (
    <Card
      lead={<Avatar name={member.name} />}
      title={member.name}
      aside={<StandingPill standing={member.standing} />}
      onPress={onPress}
    >
      <Facts>
        <Fact label="Spent" value={format.shortMoney(member.spent)} />
        <Fact label="Purchases" value={format.count(member.purchases)} />
        <Fact
          label="Last purchase"
          value={format.date(member.lastPurchaseOn)}
        />
        {member.chanceOfBuying !== null && (
          <Fact
            label="Chance of buying"
            value={format.percent(member.chanceOfBuying)}
          />
        )}
      </Facts>
    </Card>
  );
}
