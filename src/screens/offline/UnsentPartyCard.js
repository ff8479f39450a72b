import { capitalise } from '@nameplate/common/text';
import { sendQueue } from '../../api/queue';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { Row } from '../../components/Layout';
import { Pill } from '../../components/Pill';
import { setLocalParty } from '../../store/drafts';
import { STATUSES } from '../documents/standing';
import { DiscardButton } from './DiscardButton';

export function UnsentPartyCard({ party, refusal }) {
  const status = refusal ? STATUSES.refused : STATUSES.queued;
  return (
    <Card
      lead={<Avatar name={party.name} />}
      title={party.name}
      aside={<Pill {...status} />}
    >
      <Facts>
        <Fact label="Type" value={capitalise(party.type)} />
        <Fact label="Phone" value={party.phone} />
      </Facts>
      {refusal && (
        <>
          <Banner tone="bad">{refusal.message}</Banner>
          <Row>
            <DiscardButton
              noun={party.type}
              message="Documents made out to them will need someone else."
              onDiscard={() => setLocalParty(party.id).then(sendQueue)}
            />
            <Button
              fill
              kind="soft"
              label="Try again"
              onPress={() => setLocalParty(party.id, { party }).then(sendQueue)}
            />
          </Row>
        </>
      )}
    </Card>
  );
}
