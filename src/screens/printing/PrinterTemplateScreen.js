import { testPageOf } from '@nameplate/common/printouts/testPage';
import {
  PAPER_LABELS,
  printerTemplate,
} from '@nameplate/common/schemas/printing';
import Printer from 'lucide-react-native/icons/printer';
import { api } from '../../api/client';
import { usePdf } from '../../api/pdf';
import { useRecord } from '../../api/queries';
import { Card } from '../../components/Card';
import { FormLoader } from '../../components/forms/FormLoader';
import { SectionTitle } from '../../components/SectionTitle';
import { StoreChoice, useStoreChoice } from '../../components/StoreChoice';
import { FormScreen } from '../../components/forms/FormScreen';
import {
  ChoiceField,
  SwitchField,
  TextField,
} from '../../components/forms/fields';
import { useSchemaForm } from '../../components/forms/useSchemaForm';
import { serverNow } from '../../store/clock';
import { useSession } from '../../store/session';
import { optionsFrom } from '../../utils/options';
import { useFormat } from '../../utils/useFormat';
import { PaperPreview } from './PaperPreview';

const TITLE = 'Printer template';
const PAPERS = optionsFrom(PAPER_LABELS);

const pathOf = store => `/stores/${store.id}/printer-template`;

function TemplateForm({ choice, saved }) {
  const { store } = choice;
  const { timeZone } = useFormat();
  const company = { ...useSession(session => session.company), timeZone };
  const form = useSchemaForm(printerTemplate, saved);
  const template = form.watch();
  const testPage = usePdf(
    `/stores/${store.id}/test-page`,
    'Test page',
    template,
  );

  return (
    <FormScreen
      title={TITLE}
      form={form}
      save={values => api.put(pathOf(store), values)}
      done="Template saved"
    >
      <Card>
        <StoreChoice
          {...choice}
          lockedBecause={
            form.formState.isDirty && 'Save or cancel before choosing another.'
          }
        />
        <ChoiceField form={form} name="paper" label="Paper" options={PAPERS} />
        <TextField
          form={form}
          name="header"
          label="Header"
          placeholder="Tax number, opening hours"
          multiline
        />
        <TextField
          form={form}
          name="footer"
          label="Footer"
          placeholder="Thanks, warranty terms"
          multiline
        />
        <SwitchField
          form={form}
          name="showsPrices"
          label="Show prices"
          hint="Without them it serves as a delivery note."
        />
      </Card>
      <SectionTitle
        action={{
          label: 'Print a test page',
          icon: Printer,
          isBusy: testPage.isBusy,
          onPress: form.handleSubmit(testPage.print),
        }}
      >
        Preview
      </SectionTitle>
      <PaperPreview
        printout={testPageOf({ company, store, template }, serverNow())}
      />
    </FormScreen>
  );
}

export function PrinterTemplateScreen() {
  const choice = useStoreChoice();
  // A form starts from what it is first given, so that must not be an old copy.
  const query = useRecord(pathOf(choice.store), undefined, { gcTime: 0 });
  return (
    <FormLoader title={TITLE} query={query}>
      {saved => (
        <TemplateForm key={choice.store.id} choice={choice} saved={saved} />
      )}
    </FormLoader>
  );
}
