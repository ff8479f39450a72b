import { DIMENSION_LABELS, reportColumns } from '@nameplate/common/analytics';
import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Column } from '../../../components/Layout';
import { TableRow } from '../../../components/TableRow';
import { useSession } from '../../../store/session';
import { ShortList } from '../ShortList';

const SCREENS = { product: 'Product', customer: 'Party' };
const ROWS_AT_FIRST = 12;

export function ReportTable({ report }) {
  const { push } = useNavigation();
  const { currency } = useSession(session => session.company);
  const { by, rows } = report;
  // A phone has room for two columns of figures. The others go under each row.
  const [first, second, ...others] = reportColumns(report, currency);
  return (
    <Card>
      <Column>
        <TableRow
          isHeader
          name={DIMENSION_LABELS[by]}
          figures={[first.label, second.label]}
        />
        <ShortList items={rows} atFirst={ROWS_AT_FIRST}>
          {row => (
            <TableRow
              key={row.key}
              name={row.name}
              figures={[first.cellOf(row), second.cellOf(row)]}
              note={others
                .map(({ label, cellOf }) => `${label}: ${cellOf(row)}`)
                .join(' · ')}
              onPress={
                SCREENS[by] && (() => push(SCREENS[by], { id: row.key }))
              }
            />
          )}
        </ShortList>
      </Column>
    </Card>
  );
}
