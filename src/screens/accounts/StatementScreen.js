import { formatPeriod, periodNamed } from '@nameplate/common/periods';
import Printer from 'lucide-react-native/icons/printer';
import { useState } from 'react';
import { usePdf } from '../../api/pdf';
import { useRecord } from '../../api/queries';
import { PeriodPicker } from '../../components/PeriodPicker';
import { Screen } from '../../components/Screen';
import { useSession } from '../../store/session';
import { useFormat } from '../../utils/useFormat';
import { EntryList } from './EntryList';
import { StatementSummary } from './StatementSummary';

/** Starts on the last 30 days, or reaches further back to `since`. */
export function StatementScreen({ route, navigation: { navigate } }) {
  const { partyId, since } = route.params;
  const storeId = useSession(session => session.storeId);
  const format = useFormat();
  const recent = periodNamed('last30Days', format.today());
  const [period, setPeriod] = useState(
    since < recent.from ? { ...recent, from: since } : recent,
  );
  const path = `/parties/${partyId}/statement`;
  const scope = { ...period, storeId };
  const query = useRecord(path, scope);
  const statement = query.data;
  const pdf = usePdf(`${path}/pdf`, `Statement ${formatPeriod(period)}`, scope);

  return (
    <Screen
      title="Statement"
      action={{ icon: Printer, label: 'Print', onPress: pdf.print }}
      toolbar={<PeriodPicker value={period} onChange={setPeriod} />}
      secondary={{ label: 'Share PDF', isBusy: pdf.isBusy, onPress: pdf.share }}
      primary={{
        label: 'Record payment',
        onPress: () => navigate('PaymentForm', { partyId, storeId }),
      }}
    >
      <EntryList
        isDebt
        query={{ ...query, data: statement?.movements }}
        header={
          statement && (
            <StatementSummary statement={statement} storeId={storeId} />
          )
        }
      />
    </Screen>
  );
}
