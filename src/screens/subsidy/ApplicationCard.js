import { isOpenClaim } from '@nameplate/common/subsidy';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { api } from '../../api/client';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Fact, Facts } from '../../components/Facts';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { showError } from '../../utils/toast';

const MISSING = 'Not entered';

/** The whole number is fetched on a tap, and lives no longer than this screen. */
function IdNumber({ claim: { id, idNumberEnding } }) {
  const { data, mutate, reset } = useMutation({
    mutationFn: () => api.get(`/subsidy-orders/${id}/id-number`),
    onError: error => showError(error.message),
    gcTime: 0,
  });
  return (
    <Row>
      <Column fill>
        <Fact
          wide
          label="ID number"
          value={data?.idNumber ?? `•••• ${idNumberEnding}`}
        />
      </Column>
      {data ? (
        <IconButton icon={EyeOff} label="Hide the ID number" onPress={reset} />
      ) : (
        <IconButton
          icon={Eye}
          label="Show the ID number"
          onPress={() => mutate()}
        />
      )}
    </Row>
  );
}

function Detail({ value, ...fact }) {
  return <Fact value={value ?? MISSING} tone={!value && 'quiet'} {...fact} />;
}

export function ApplicationCard({ claim }) {
  const { navigate } = useNavigation();
  return (
    <Card title="Application">
      <Facts>
        <Detail label="Buyer’s name" value={claim.buyerName} />
        <Detail label="Reference" value={claim.applicationRef} />
        <Detail label="Invoice number" value={claim.invoiceNumber} />
        <Detail label="Old appliance" value={claim.oldAppliance} />
      </Facts>
      {claim.idNumberEnding ? (
        <IdNumber key={claim.idNumberEnding} claim={claim} />
      ) : (
        <Detail label="ID number" />
      )}
      {isOpenClaim(claim) && (
        <Button
          kind="soft"
          icon={Pencil}
          label="Edit details"
          onPress={() => navigate('SubsidyForm', { claim })}
        />
      )}
    </Card>
  );
}
