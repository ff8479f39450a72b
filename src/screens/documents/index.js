import { EditorScreen } from './editor/EditorScreen';
import { DocumentsScreen } from './list/DocumentsScreen';
import { DocumentScreen } from './posted/DocumentScreen';

export const documentsScreens = {
  Documents: DocumentsScreen,
  Document: DocumentScreen,
  DocumentEditor: EditorScreen,
};
