import { canTakeStep, isOpenClaim } from '@nameplate/common/subsidy';
import FileX from 'lucide-react-native/icons/file-x';
import { useState } from 'react';
import { useRecord } from '../../api/queries';
import { Button } from '../../components/Button';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { useSession } from '../../store/session';
import { ApplicationCard } from './ApplicationCard';
import { ClaimHistory } from './ClaimHistory';
import { ClaimSummary } from './ClaimSummary';
import { Rejection } from './Rejection';
import { StepDialog } from './StepDialog';
import { stepLabel } from './steps';

const FORWARD = ['submit', 'approve', 'settle'];

export function SubsidyScreen({ route }) {
  const user = useSession(session => session.user);
  const query = useRecord(`/subsidy-orders/${route.params.id}`);
  const claim = query.data;
  const [asked, setAsked] = useState(null);

  const possible = actions =>
    actions.filter(action => claim && canTakeStep(user, action, claim));
  function buttonFor(actions) {
    const [action] = possible(actions);
    return (
      action && {
        label: stepLabel(action, claim),
        onPress: () => setAsked(action),
      }
    );
  }
  const withdraw = buttonFor(['withdraw']);

  return (
    <Screen
      title="Subsidy claim"
      primary={buttonFor(FORWARD)}
      secondary={buttonFor(['reject'])}
    >
      <Page onRefresh={query.refetch}>
        <Loaded query={query}>
          {() => (
            <>
              <ClaimSummary claim={claim}>
                {claim.stage === 'rejected' && (
                  <Rejection
                    claim={claim}
                    actions={possible(['bill', 'write-off'])}
                    onChoose={setAsked}
                  />
                )}
              </ClaimSummary>
              <ApplicationCard claim={claim} />
              <PhotoStrip
                owner={{ claimId: claim.id }}
                hint="Add the invoice, the nameplate and the old appliance."
                isReadOnly={!isOpenClaim(claim)}
              />
              <ClaimHistory claim={claim} />
              {withdraw && (
                <Button
                  kind="danger"
                  icon={FileX}
                  label="Withdraw this claim"
                  onPress={withdraw.onPress}
                />
              )}
            </>
          )}
        </Loaded>
      </Page>
      {asked && (
        <StepDialog
          claim={claim}
          action={asked}
          onClose={() => setAsked(null)}
        />
      )}
    </Screen>
  );
}
