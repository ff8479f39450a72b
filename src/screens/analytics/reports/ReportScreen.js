import { usePdf } from '../../../api/pdf';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Bars } from '../../../components/charts/Bars';
import { AnswerScreen } from '../AnswerScreen';
import { Ranking } from '../Ranking';
import { ReportHeadline } from './ReportHeadline';
import { ReportTable } from './ReportTable';

const hasFigures = ({ rows, measures: [lead] }) =>
  rows.some(row => Object.values(row[lead]).some(Number));

function ReportChart({
  report: {
    title,
    rows,
    isOverTime,
    measures: [lead],
  },
}) {
  if (!isOverTime)
    return <Ranking title={title} groups={rows} measure={lead} />;
  return (
    <Card title={title}>
      <Bars
        label={`${title}, as in the table below`}
        points={rows.map(row => ({
          label: row.label,
          value: Number(row[lead].now),
        }))}
      />
    </Card>
  );
}

export function ReportScreen({ route: { params } }) {
  const pdf = usePdf(`/ai/reports/${params.id}/pdf`, 'Sales report');
  const footerFor = () => ({
    secondary: { label: 'Print', disabled: pdf.isBusy, onPress: pdf.print },
    primary: { label: 'Share as PDF', isBusy: pdf.isBusy, onPress: pdf.share },
  });
  return (
    <AnswerScreen id={params.id} kind="report" footerFor={footerFor}>
      {({ prompt, output, content }) => (
        <>
          <ReportHeadline prompt={prompt} report={content} />
          <Card title="What changed, and why">
            {output.split('\n\n').map(paragraph => (
              <Text key={paragraph} selectable>
                {paragraph}
              </Text>
            ))}
          </Card>
          {hasFigures(content) && (
            <>
              <ReportChart report={content} />
              <ReportTable report={content} />
            </>
          )}
        </>
      )}
    </AnswerScreen>
  );
}
