import QrCode from 'lucide-react-native/icons/qr-code';
import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Column, Divider, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';

function Heading({ lines: [first, ...rest], align, fill }) {
  return (
    <Column fill={fill}>
      <Text variant="heading" align={align}>
        {first}
      </Text>
      <Text variant="caption" align={align}>
        {rest.join('\n')}
      </Text>
    </Column>
  );
}

function Cells({ columns, cells, notes = [], style }) {
  return (
    <Row align="flex-start" style={[styles.cells, style]}>
      {columns.map(({ label, isMain, index }) => (
        <Column key={label} fill={isMain} style={index > 2 && styles.amount}>
          <Text variant="tag" align={isMain ? 'left' : 'right'}>
            {cells[index]}
          </Text>
          {isMain && notes.length > 0 && (
            <Text variant="caption">{notes.join('\n')}</Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

/** A phone is narrower than paper, so the unit price is left out. */
function Table({ printout: { columns, rows, totals }, headStyle }) {
  const shown = columns
    .map((column, index) => ({ ...column, index }))
    .filter(column => column.label !== 'Price');
  return (
    <Column gap="xs">
      <Cells
        columns={shown}
        cells={columns.map(column => column.label)}
        style={headStyle}
      />
      {rows.map(row => (
        <Fragment key={row.cells[0]}>
          <Cells columns={shown} {...row} />
          <Divider />
        </Fragment>
      ))}
      {totals.map(total => (
        <AmountRow key={total.label} {...total} />
      ))}
    </Column>
  );
}

function A4({ printout }) {
  return (
    <>
      <Row align="flex-start">
        <Heading lines={printout.letterhead} fill />
        <Heading lines={[printout.title, printout.number]} align="right" />
        <QrCode size={40} color={colors.text} />
      </Row>
      <Facts>
        {printout.facts.map(fact => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Facts>
      <Table printout={printout} headStyle={styles.tinted} />
    </>
  );
}

function Roll({ printout }) {
  return (
    <>
      <Heading lines={printout.letterhead} align="center" />
      <Heading lines={[printout.title, printout.number]} align="center" />
      <Column>
        {printout.facts.map(fact => (
          <AmountRow key={fact.label} {...fact} />
        ))}
      </Column>
      <Table printout={printout} headStyle={styles.ruled} />
      <Column style={styles.centred}>
        <QrCode size={64} color={colors.text} />
      </Column>
    </>
  );
}

/** A likeness of the PDF, from the same words that the server prints. */
export function PaperPreview({ printout }) {
  const Layout = { a4: A4, roll: Roll }[printout.paper];
  return (
    <Card style={[styles.paper, styles[printout.paper]]}>
      <Layout printout={printout} />
      <Text variant="caption" align="center">
        {printout.footer}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { padding: space.lg, gap: space.md, borderRadius: 0 },
  roll: { width: 272, alignSelf: 'center' },
  cells: { padding: space.xs },
  amount: { minWidth: 62 },
  tinted: { backgroundColor: colors.mint },
  ruled: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.line },
  centred: { alignItems: 'center' },
});
