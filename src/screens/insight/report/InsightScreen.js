import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { api } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { reload } from '../../../api/reload';
import { Banner } from '../../../components/Banner';
import { Page } from '../../../components/Page';
import { EmptyState, Loaded } from '../../../components/States';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { SavedFooter } from '../../../components/ai/SavedFooter';
import { useFormat } from '../../../utils/useFormat';
import { ScreenWithDefinitions } from '../ScreenWithDefinitions';
import { soleOf, useSuggestionSteps } from '../calls/useSuggestionSteps';
import { InsightReport } from './InsightReport';

function InsightFrame({ insight, children }) {
  const { navigate } = useNavigation();
  const steps = useSuggestionSteps(
    insight?.campaign ?? soleOf(insight?.suggestions),
  );
  const seeCustomers = insight?.campaign && {
    label: 'See customers',
    onPress: () =>
      navigate('Segment', { name: insight.name, rules: insight.segment }),
  };
  return (
    <ScreenWithDefinitions
      title={insight ? `Insight: ${insight.name}` : 'Insight'}
      topics={['purchases', 'predictions', 'tastes', 'standings']}
      primary={seeCustomers}
      {...steps}
    >
      <Page>{children}</Page>
    </ScreenWithDefinitions>
  );
}

/** Arriving here is the tap that asks, so it asks once and never reloads by itself. */
function NewInsight({ customerId, segment }) {
  const { replace } = useNavigation();
  const asking = useMutation({
    mutationFn: () => api.post('/ai/customer-insight', { customerId, segment }),
    onSettled: () => reload(['reports']),
  });
  const { mutate: ask, data, error } = asking;
  useEffect(() => ask(), [ask]);

  return (
    <InsightFrame insight={data}>
      {error?.code === 'quota_exceeded' ? (
        <EmptyState
          icon={Sparkles}
          tone="waiting"
          title="No free AI calls left"
          message={error.message}
          action={{
            label: 'See the Pro plan',
            onPress: () => replace('Subscription'),
          }}
        />
      ) : (
        <Loaded query={{ ...asking, refetch: ask }}>
          {insight => (
            <>
              <InsightReport insight={insight} />
              <AllowanceNote />
            </>
          )}
        </Loaded>
      )}
    </InsightFrame>
  );
}

function SavedInsight({ reportId }) {
  const format = useFormat();
  const query = useRecord(`/ai/reports/${reportId}`);
  return (
    <InsightFrame insight={query.data?.content}>
      <Loaded query={query}>
        {report => (
          <>
            <Banner icon={Bookmark} tone="neutral">
              Prices and stock as of {format.date(report.createdAt)}
            </Banner>
            <InsightReport insight={report.content} />
            <SavedFooter report={report} noun="insight" />
          </>
        )}
      </Loaded>
    </InsightFrame>
  );
}

export function InsightScreen({ route: { params } }) {
  return params.reportId ? (
    <SavedInsight {...params} />
  ) : (
    <NewInsight {...params} />
  );
}
