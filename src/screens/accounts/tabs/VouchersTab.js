import { VOUCHER_KINDS } from '@nameplate/common/accounts';
import { useNavigation } from '@react-navigation/native';
import ReceiptText from 'lucide-react-native/icons/receipt-text';
import { useState } from 'react';
import { useList } from '../../../api/queries';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { Fact, Facts } from '../../../components/Facts';
import { Column } from '../../../components/Layout';
import { PagedList } from '../../../components/PagedList';
import { SearchBox } from '../../../components/SearchBox';
import { useFormat } from '../../../utils/useFormat';
import { useSearch } from '../../../utils/useSearch';
import { VoucherPill } from '../VoucherPill';

const KIND_OPTIONS = [
  { label: 'All', value: null },
  ...Object.entries(VOUCHER_KINDS).map(([value, { label }]) => ({
    label,
    value,
  })),
];

function VoucherCard({ voucher, onPress }) {
  const format = useFormat();
  const accounts = voucher.parts.map(part => part.accountName);
  return (
    <Card
      title={voucher.number}
      aside={<VoucherPill voucher={voucher} />}
      onPress={onPress}
    >
      <Facts>
        <Fact
          label="For"
          value={voucher.partyName ?? voucher.category ?? voucher.storeName}
        />
        <Fact label="Amount" value={format.money(voucher.amount)} />
        <Fact label="Date" value={format.date(voucher.date)} />
        <Fact
          label="Account"
          value={accounts.join(voucher.kind === 'transfer' ? ' to ' : ', ')}
        />
      </Facts>
    </Card>
  );
}

export function VouchersTab({ storeId }) {
  const { navigate } = useNavigation();
  const search = useSearch();
  const [kind, setKind] = useState(null);
  const vouchers = useList('/vouchers', { storeId, kind, q: search.q });
  return (
    <PagedList
      query={vouchers}
      isFiltered={Boolean(search.q || kind)}
      empty={{
        icon: ReceiptText,
        title: 'No entries yet',
        message: 'Receipts, payments, income and expenses are listed here.',
        action: {
          label: 'Record an expense',
          onPress: () => navigate('CashEntryForm', { kind: 'expense' }),
        },
      }}
      header={
        <Column gap="xs">
          <SearchBox
            placeholder="Number, contact, category or note"
            {...search.box}
          />
          <ChoiceChips options={KIND_OPTIONS} value={kind} onChange={setKind} />
        </Column>
      }
    >
      {voucher => (
        <VoucherCard
          voucher={voucher}
          onPress={() => navigate('Voucher', { id: voucher.id })}
        />
      )}
    </PagedList>
  );
}
