import { usePdf } from '../../api/pdf';

export const useDocumentPdf = ({ id, number }) =>
  usePdf(`/documents/${id}/pdf`, number);
