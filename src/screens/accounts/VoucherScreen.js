import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { isPositive } from '@nameplate/common/money';
import Undo2 from 'lucide-react-native/icons/undo-2';
import Wallet from 'lucide-react-native/icons/wallet';
import { useRecord } from '../../api/queries';
import { Banner } from '../../components/Banner';
import { Fact, Facts } from '../../components/Facts';
import { FigureCard } from '../../components/FigureCard';
import { ListRow, RowCard } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { ReasonDialog } from '../../components/ReasonDialog';
import { Screen } from '../../components/Screen';
import { SectionTitle } from '../../components/SectionTitle';
import { Loaded } from '../../components/States';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { useToggle } from '../../utils/useToggle';
import { VoucherPill } from './VoucherPill';
import { useCauseLink } from './causes';

function Summary({ voucher, navigate }) {
  const format = useFormat();
  const { reversedAt, reversedByName, reversalReason } = voucher;
  return (
    <FigureCard
      label={voucher.number}
      amount={voucher.amount}
      aside={<VoucherPill voucher={voucher} />}
    >
      <Facts>
        <Fact
          wide
          label="Contact"
          value={voucher.partyName}
          onPress={() => navigate('Party', { id: voucher.partyId })}
        />
        <Fact label="Category" value={voucher.category} />
        <Fact label="Date" value={format.date(voucher.date)} />
        <Fact label="Store" value={voucher.storeName} />
        <Fact label="Entered by" value={voucher.createdByName} />
        <Fact
          label="Kept as credit"
          value={voucher.advance && format.money(voucher.advance)}
        />
        <Fact wide label="Note" value={voucher.note} />
      </Facts>
      {reversedAt && (
        <Banner icon={Undo2} tone="bad">
          {`${reversedByName} reversed this on ${format.date(reversedAt)}: ${reversalReason}`}
        </Banner>
      )}
    </FigureCard>
  );
}

function Effects({ voucher: { parts, setAgainst }, storeIds, navigate }) {
  const format = useFormat();
  const linkTo = useCauseLink();
  const ledgerLink = ({ accountId: id, storeId }) =>
    storeIds.includes(storeId) ? () => navigate('Ledger', { id }) : undefined;
  return (
    <>
      <RowCard>
        {parts.map((part, index) => (
          <ListRow
            key={index}
            icon={Wallet}
            title={`${isPositive(part.amount) ? 'Into' : 'From'} ${part.accountName}`}
            note={part.storeName}
            value={format.money(part.amount)}
            onPress={ledgerLink(part)}
          />
        ))}
      </RowCard>
      {setAgainst.length > 0 && <SectionTitle>Set against</SectionTitle>}
      <RowCard>
        {setAgainst.map(({ label, cause, amount }, index) => (
          <ListRow
            key={index}
            title={label}
            note={cause?.number}
            value={format.money(amount)}
            onPress={linkTo(cause)}
          />
        ))}
      </RowCard>
    </>
  );
}

export function VoucherScreen({ route, navigation: { navigate } }) {
  const path = `/vouchers/${route.params.id}`;
  const { storeIds } = useSession(session => session.user);
  const query = useRecord(path);
  const reversing = useToggle();
  const { kind, number, storeId, reversedAt } = query.data ?? {};
  const mayReverse = !reversedAt && storeIds.includes(storeId);

  return (
    <Screen
      title={VOUCHER_KINDS[kind]?.label ?? 'Entry'}
      secondary={
        mayReverse && { label: 'Reverse this entry', onPress: reversing.open }
      }
    >
      <Page onRefresh={query.refetch}>
        <Loaded query={query}>
          {voucher => (
            <>
              <Summary voucher={voucher} navigate={navigate} />
              <Effects
                voucher={voucher}
                storeIds={storeIds}
                navigate={navigate}
              />
            </>
          )}
        </Loaded>
      </Page>
      <ReasonDialog
        toggle={reversing}
        icon={Undo2}
        title="Reverse this entry?"
        message={`${number} stays on record, and opposite entries dated today cancel it.`}
        path={`${path}/reverse`}
        confirmLabel="Reverse"
        done="Entry reversed"
      />
    </Screen>
  );
}
