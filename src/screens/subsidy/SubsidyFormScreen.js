import { sumOf } from '@nameplate/common/money';
import { application, newClaim } from '@nameplate/common/schemas/subsidy';
import { eligibleLines, obstacleToClaim } from '@nameplate/common/subsidy';
import BadgePercent from 'lucide-react-native/icons/badge-percent';
import { api } from '../../api/client';
import { useRecord } from '../../api/queries';
import { AmountRow } from '../../components/AmountRow';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { FormLoader } from '../../components/forms/FormLoader';
import { FormScreen } from '../../components/forms/FormScreen';
import { MoneyField } from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { useFormat } from '../../utils/useFormat';
import { ApplicationFields, applicationOf } from './ApplicationFields';

const NEW_CLAIM = 'Claim a subsidy';

function NewClaimForm({ sale, navigation }) {
  const format = useFormat();
  const lines = eligibleLines(sale);
  const form = useSchemaForm(newClaim, {
    ...applicationOf({ customerName: sale.partyName }),
    documentId: sale.id,
    subsidyAmount: '',
  });
  return (
    <FormScreen
      title={NEW_CLAIM}
      form={form}
      save={values => api.post('/subsidy-orders', values)}
      done="Claim opened"
      onSaved={({ id }) => navigation.replace('Subsidy', { id })}
    >
      <Card title={sale.number}>
        {lines.map(({ seq, leftQty, leftNet, product }) => (
          <AmountRow
            key={seq}
            label={`${leftQty} × ${product.name}`}
            value={format.money(leftNet)}
          />
        ))}
        <AmountRow
          isTotal
          label="Eligible total"
          value={format.money(sumOf(lines, 'leftNet'))}
        />
        <MoneyField
          form={form}
          name="subsidyAmount"
          label="Subsidy"
          hint="It comes off what the customer owes."
        />
      </Card>
      <ApplicationFields form={form} />
    </FormScreen>
  );
}

function CannotClaim({ sale, navigation }) {
  const action = sale.claim
    ? {
        label: 'Open that claim',
        onPress: () => navigation.replace('Subsidy', { id: sale.claim.id }),
      }
    : {
        label: 'Open the sale',
        onPress: () => navigation.replace('Document', { id: sale.id }),
      };
  return (
    <Screen title={NEW_CLAIM}>
      <EmptyState
        icon={BadgePercent}
        tone="waiting"
        title={sale.number}
        message={obstacleToClaim(sale)}
        action={action}
      />
    </Screen>
  );
}

function NewClaim({ documentId, navigation }) {
  return (
    <FormLoader title={NEW_CLAIM} query={useRecord(`/documents/${documentId}`)}>
      {sale => {
        const Content = obstacleToClaim(sale) ? CannotClaim : NewClaimForm;
        return <Content sale={sale} navigation={navigation} />;
      }}
    </FormLoader>
  );
}

function DetailsForm({ claim }) {
  const form = useSchemaForm(application, applicationOf(claim));
  const save = ({ idNumber, ...details }) =>
    api.patch(`/subsidy-orders/${claim.id}`, {
      ...details,
      idNumber: idNumber || undefined,
    });
  return (
    <FormScreen
      title="Application details"
      form={form}
      save={save}
      done="Details saved"
    >
      <ApplicationFields form={form} idNumberEnding={claim.idNumberEnding} />
    </FormScreen>
  );
}

/** Opens a claim on the sale of `documentId`, or edits the details of a `claim`. */
export function SubsidyFormScreen({ route, navigation }) {
  const { claim, documentId } = route.params;
  return claim ? (
    <DetailsForm claim={claim} />
  ) : (
    <NewClaim documentId={documentId} navigation={navigation} />
  );
}
