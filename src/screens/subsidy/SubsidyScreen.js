import { isOpenClaim, nextSteps } from '@nameplate/common/subsidy';
import { useState } from 'react';
import { useRecord } from '../../api/queries';
import { Button } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Page } from '../../components/Page';
import { Screen } from '../../components/Screen';
import { Loaded } from '../../components/States';
import { PhotoStrip } from '../../components/photos/PhotoStrip';
import { useSession } from '../../store/session';
import { ApplicationCard } from './ApplicationCard';
import { ClaimHistory } from './ClaimHistory';
import { ClaimSummary } from './ClaimSummary';
import { StepDialog } from './StepDialog';
import { stepLabel } from './steps';

// The footer holds the step forward and its usual alternative.
const FORWARD = ['submit', 'approve', 'settle'];
const ALTERNATIVE = ['reject', 'bill'];
const GIVING_UP = ['write-off', 'withdraw'];

export function SubsidyScreen({ route }) {
  const user = useSession(session => session.user);
  const query = useRecord(`/subsidy-orders/${route.params.id}`);
  const claim = query.data;
  const [asked, setAsked] = useState(null);
  const buttonsFor = actions =>
    (claim ? nextSteps(claim, user) : [])
      .filter(action => actions.includes(action))
      .map(action => ({
        label: stepLabel(action, claim),
        onPress: () => setAsked(action),
      }));
  const waysOut = buttonsFor(GIVING_UP);

  return (
    <Screen
      title="Subsidy claim"
      primary={buttonsFor(FORWARD)[0]}
      secondary={buttonsFor(ALTERNATIVE)[0]}
    >
      <Page onRefresh={query.refetch}>
        <Loaded query={query}>
          {() => (
            <>
              <ClaimSummary claim={claim} />
              <ApplicationCard claim={claim} />
              <PhotoStrip
                owner={{ claimId: claim.id }}
                hint="Add the invoice, the nameplate and the old appliance."
                isReadOnly={!isOpenClaim(claim)}
              />
              <ClaimHistory claim={claim} />
              <Row>
                {waysOut.map(button => (
                  <Button key={button.label} fill kind="danger" {...button} />
                ))}
              </Row>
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
