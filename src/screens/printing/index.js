import { PrinterTemplateScreen } from './PrinterTemplateScreen';

export const printingScreens = { PrinterTemplate: PrinterTemplateScreen };
