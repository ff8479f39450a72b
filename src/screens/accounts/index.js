import { AccountsScreen } from './AccountsScreen';
import { LedgerScreen } from './LedgerScreen';
import { ProfitEntriesScreen } from './ProfitEntriesScreen';
import { StatementScreen } from './StatementScreen';
import { StoreDebtScreen } from './StoreDebtScreen';
import { StoreProfitScreen } from './StoreProfitScreen';
import { VoucherScreen } from './VoucherScreen';
import { AccountFormScreen } from './forms/AccountFormScreen';
import { CashEntryFormScreen } from './forms/CashEntryFormScreen';
import { OpeningBalanceFormScreen } from './forms/OpeningBalanceFormScreen';
import { PaymentFormScreen } from './forms/PaymentFormScreen';
import { TransferFormScreen } from './forms/TransferFormScreen';

export const accountsScreens = {
  Accounts: AccountsScreen,
  Ledger: LedgerScreen,
  Voucher: VoucherScreen,
  Statement: StatementScreen,
  StoreProfit: StoreProfitScreen,
  ProfitEntries: ProfitEntriesScreen,
  StoreDebt: StoreDebtScreen,
  AccountForm: AccountFormScreen,
  CashEntryForm: CashEntryFormScreen,
  OpeningBalanceForm: OpeningBalanceFormScreen,
  PaymentForm: PaymentFormScreen,
  TransferForm: TransferFormScreen,
};
