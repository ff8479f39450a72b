import { Card } from '../../components/Card';
import { TextField } from '../../components/forms/fields';

const AS_CODE = {
  autoCapitalize: 'characters',
  autoCorrect: false,
  autoComplete: 'off',
};

/** A claim's details as a form starts with them. The ID number is never sent back to be edited. */
export const applicationOf = claim => ({
  buyerName: claim.buyerName ?? claim.customerName,
  idNumber: '',
  invoiceNumber: claim.invoiceNumber ?? '',
  applicationRef: claim.applicationRef ?? '',
  oldAppliance: claim.oldAppliance ?? '',
});

export function ApplicationFields({ form, idNumberEnding }) {
  return (
    <Card title="Application">
      <TextField
        form={form}
        name="buyerName"
        label="Buyer’s name"
        autoCapitalize="words"
      />
      <TextField
        form={form}
        name="idNumber"
        label="ID number"
        hint={
          idNumberEnding
            ? `Leave it empty to keep the one ending in ${idNumberEnding}.`
            : 'It is stored encrypted.'
        }
        {...AS_CODE}
      />
      <TextField
        form={form}
        name="invoiceNumber"
        label="Invoice number"
        {...AS_CODE}
      />
      <TextField
        form={form}
        name="applicationRef"
        label="Reference"
        hint="The scheme’s number for this application."
        {...AS_CODE}
      />
      <TextField
        form={form}
        name="oldAppliance"
        label="Old appliance"
        hint="What was traded in: its kind, brand and age."
      />
    </Card>
  );
}
