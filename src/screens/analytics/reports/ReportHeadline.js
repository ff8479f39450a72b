import { MEASURES } from '@nameplate/common/analytics';
import { Card } from '../../../components/Card';
import { Fact, Facts } from '../../../components/Facts';
import { Column, Divider, Row } from '../../../components/Layout';
import { Text } from '../../../components/Text';
import { Change } from '../Change';
import { useFigure } from '../useFigure';

/** The request, its main figure, and how it was understood. */
export function ReportHeadline({
  prompt,
  report: {
    total,
    understood,
    measures: [lead],
  },
}) {
  const figure = useFigure();
  return (
    <Card>
      <Column>
        <Text variant="note">“{prompt}”</Text>
        <Row>
          <Text variant="display" fill>
            {figure(lead, total[lead].now)}
          </Text>
          <Change pair={total[lead]} measure={lead} />
        </Row>
        <Text variant="caption">{MEASURES[lead].label} overall</Text>
      </Column>
      <Divider />
      <Text variant="strong">Understood as</Text>
      <Facts>
        {understood.map(fact => (
          <Fact key={fact.label} {...fact} />
        ))}
      </Facts>
    </Card>
  );
}
