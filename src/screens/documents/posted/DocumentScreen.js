import { priceFieldOf } from '@nameplate/common/documentTypes';
import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useRecord } from '../../../api/queries';
import { Screen } from '../../../components/Screen';
import { Sheet } from '../../../components/Sheet';
import { Loaded } from '../../../components/States';
import { isCount } from '../../../store/editor/lines';
import { labelOf } from '../../../utils/documentNames';
import { useToggle } from '../../../utils/useToggle';
import { LineList } from '../lines/LineList';
import { ProductLinks } from '../lines/ProductLinks';
import { useDocumentPdf } from '../useDocumentPdf';
import { Chain } from './Chain';
import { FactsCard } from './FactsCard';
import { NextSteps } from './NextSteps';
import { PostedLine } from './PostedLine';
import { SumsCard } from './SumsCard';

function lastColumnOf(document) {
  if (priceFieldOf(document)) return 'Amount';
  return isCount(document) ? 'Difference' : 'Quantity';
}

function Contents({ document, onRefresh }) {
  const sheet = useToggle();
  const [product, setProduct] = useState({});

  function openLine(line) {
    setProduct(line.product);
    sheet.open();
  }

  return (
    <>
      <LineList
        lines={document.lines}
        column={lastColumnOf(document)}
        onRefresh={onRefresh}
        above={
          <>
            <FactsCard document={document} />
            <NextSteps document={document} />
          </>
        }
        below={
          <>
            {priceFieldOf(document) && <SumsCard document={document} />}
            <Chain title="Came from" documents={document.sources} />
            <Chain title="Followed by" documents={document.followers} />
          </>
        }
      >
        {line => (
          <PostedLine document={document} line={line} onOpen={openLine} />
        )}
      </LineList>
      <Sheet toggle={sheet} title={product.name}>
        <ProductLinks productId={product.id} onLeave={sheet.close} />
      </Sheet>
    </>
  );
}

export function DocumentScreen({ route }) {
  const query = useRecord(`/documents/${route.params.id}`);
  const pdf = useDocumentPdf(query.data ?? route.params);
  const copy = (label, icon, onPress) =>
    query.data && { label, icon, onPress, disabled: pdf.isBusy };
  return (
    <Screen
      title={query.data ? labelOf(query.data) : 'Document'}
      secondary={copy('Share', Share, pdf.share)}
      primary={copy('Print', Printer, pdf.print)}
    >
      <Loaded query={query}>
        {document => <Contents document={document} onRefresh={query.refetch} />}
      </Loaded>
    </Screen>
  );
}
