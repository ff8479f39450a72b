import { abs, isNegative, isZero } from '@nameplate/common/money';
import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import { Banner } from '../../components/Banner';
import { Fact, Facts } from '../../components/Facts';
import { FigureCard } from '../../components/FigureCard';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { ClaimLines } from './ClaimLines';
import { ProgressFact } from './ProgressFact';
import { StagePill } from './StagePill';

function CustomerDue({ claim }) {
  const { customerDue, customerId: partyId, storeId, documentId } = claim;
  const { navigate } = useNavigation();
  const maySettle = isManager(useSession(session => session.user));
  const amount = useFormat().money(abs(customerDue));
  if (isZero(customerDue)) return null;

  const [state, offer] = isNegative(customerDue)
    ? [`The customer has overpaid by ${amount}.`, 'Tap to refund it.']
    : [`The customer still owes ${amount}.`, 'Tap to record a payment.'];
  const settle = () =>
    navigate('PaymentForm', { partyId, storeId, documentId });
  return (
    <Banner icon={HandCoins} onPress={maySettle ? settle : undefined}>
      {state} {maySettle && offer}
    </Banner>
  );
}

/** The amount and the goods that it is for, with anything urgent as children between them. */
export function ClaimSummary({ claim, children }) {
  const { navigate } = useNavigation();
  return (
    <>
      <FigureCard
        label="Subsidy"
        amount={claim.subsidyAmount}
        aside={<StagePill stage={claim.stage} />}
      >
        <Facts>
          <Fact
            wide
            label="Sale"
            value={claim.documentNumber}
            onPress={() => navigate('Document', { id: claim.documentId })}
          />
          <Fact
            wide
            label="Customer"
            value={claim.customerName}
            onPress={() => navigate('Party', { id: claim.customerId })}
          />
          <Fact label="Store" value={claim.storeName} />
          {claim.accountName ? (
            <Fact label="Paid into" value={claim.accountName} />
          ) : (
            <ProgressFact stage={claim.stage} />
          )}
        </Facts>
      </FigureCard>
      {children}
      <CustomerDue claim={claim} />
      <ClaimLines lines={claim.lines} />
    </>
  );
}
