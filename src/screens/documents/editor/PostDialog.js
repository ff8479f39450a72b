import { DOCUMENT_TYPES, priceFieldOf } from '@nameplate/common/documentTypes';
import { dotted } from '@nameplate/common/prose';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileCheck from 'lucide-react-native/icons/file-check';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { AmountRow } from '../../../components/AmountRow';
import { Button } from '../../../components/Button';
import { Dialog } from '../../../components/Dialog';
import { Column, Row } from '../../../components/Layout';
import { labelOf, nounOf } from '../../../utils/documentNames';
import { useFormat } from '../../../utils/useFormat';
import { SumRow } from '../lines/SumRow';
import { dueLabelOf, offsetLabelOf, sizeOf } from '../standing';
import { useDocumentPdf } from '../useDocumentPdf';

function Sums({ draft, figures }) {
  const format = useFormat();
  const { paidLabel } = DOCUMENT_TYPES[draft.type];
  if (!priceFieldOf(draft)) return null;
  return (
    <Column gap="xs">
      <AmountRow isTotal label="Total" value={format.money(figures.total)} />
      <SumRow isDeducted label="Subsidy" amount={draft.subsidyAmount} />
      <SumRow isDeducted label={offsetLabelOf(draft)} amount={figures.offset} />
      <SumRow label={paidLabel} amount={figures.paid} />
      <SumRow label="Refund" amount={figures.refund} />
      <SumRow label={dueLabelOf(draft)} amount={figures.due} />
    </Column>
  );
}

function Copies({ document }) {
  const pdf = useDocumentPdf(document);
  const button = { fill: true, kind: 'soft', disabled: pdf.isBusy };
  return (
    <Row>
      <Button {...button} icon={Printer} label="Print" onPress={pdf.print} />
      <Button {...button} icon={Share} label="Share" onPress={pdf.share} />
    </Row>
  );
}

/** Goes from confirm, through working, to posted or queued. `post` is the write that it runs. */
export function PostDialog({ toggle, draft, figures, post }) {
  const navigation = useNavigation();
  const { document, isQueued } = post.data ?? {};
  const starting = (label, start) => ({
    label,
    onPress: () => navigation.replace('DocumentEditor', { start }),
  });
  const another = starting('New', {
    type: draft.type,
    isOpening: draft.isOpening,
  });

  if (isQueued) {
    return (
      <Dialog
        toggle={{ ...toggle, close: navigation.goBack }}
        icon={CloudUpload}
        tone="waiting"
        title={`${labelOf(draft)} queued`}
        message="It is saved on this phone, and will post by itself when you reconnect."
        secondary={{ label: 'Done' }}
        primary={another}
      />
    );
  }
  if (document) {
    const view = () => navigation.replace('Document', { id: document.id });
    const exchange = starting('Choose new goods', {
      type: 'sale',
      sourceDocumentId: document.id,
    });
    return (
      <Dialog
        toggle={{ ...toggle, close: view }}
        icon={CircleCheck}
        tone="good"
        title={`${labelOf(draft)} posted`}
        message={document.number}
        secondary={{ label: 'View' }}
        primary={draft.isExchange ? exchange : another}
      >
        <Copies document={document} />
      </Dialog>
    );
  }
  return (
    <Dialog
      toggle={toggle}
      icon={FileCheck}
      title={`Post this ${nounOf(draft)}?`}
      message={dotted(figures.partyName, sizeOf(draft))}
      primary={{
        label: 'Confirm',

        disabled: figures.isLoading,
        ...post.button,
      }}
    >
      <Sums draft={draft} figures={figures} />
    </Dialog>
  );
}
