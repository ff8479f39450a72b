import { isManager } from '@nameplate/common/roles';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useEffect } from 'react';
import { api } from '../../../api/client';
import { useRecord } from '../../../api/queries';
import { reload } from '../../../api/reload';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Page } from '../../../components/Page';
import { EmptyState, Loaded } from '../../../components/States';
import { AllowanceNote } from '../../../components/ai/AllowanceNote';
import { useSession } from '../../../store/session';
import { useFormat } from '../../../utils/useFormat';
import { useToggle } from '../../../utils/useToggle';
import { DeleteDialog } from '../../../components/DeleteDialog';
import { ScreenWithDefinitions } from '../ScreenWithDefinitions';
import { useSuggestionSteps } from '../calls/useSuggestionSteps';
import { InsightReport } from './InsightReport';

function InsightFrame({ insight, children }) {
  const { navigate } = useNavigation();
  const steps = useSuggestionSteps(
    insight?.campaign ?? insight?.suggestions[0],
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
  const user = useSession(session => session.user);
  const deleting = useToggle();
  const path = `/ai/reports/${reportId}`;
  const query = useRecord(path);

  return (
    <InsightFrame insight={query.data?.content}>
      <Loaded query={query}>
        {({ content, createdAt, createdBy, createdByName }) => (
          <>
            <Banner icon={Bookmark} tone="neutral">
              Saved by {createdByName} on {format.date(createdAt)}. Prices and
              stock are as they were then.
            </Banner>
            <InsightReport insight={content} />
            {(isManager(user) || createdBy === user.id) && (
              <Button
                kind="danger"
                label="Delete insight"
                onPress={deleting.open}
              />
            )}
          </>
        )}
      </Loaded>
      <DeleteDialog
        toggle={deleting}
        path={path}
        title="Delete this insight?"
      />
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
