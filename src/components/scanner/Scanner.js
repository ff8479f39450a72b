import { Modal } from 'react-native';
import { InSheet } from '../sheetContext';
import { ScannerView } from './ScannerView';

/**
 * Covers the screen while its `toggle` is open. Each code, however it was read, goes
 * to `onCode` in turn, which answers the `{ tone, message }` that confirms it.
 * `summary` is a line of running totals.
 */
export function Scanner({ toggle, title, summary, onCode }) {
  return (
    <Modal
      visible={toggle.isOpen}
      statusBarTranslucent
      aria-label={title}
      onRequestClose={toggle.close}
    >
      <InSheet value={false}>
        <ScannerView
          title={title}
          summary={summary}
          onCode={onCode}
          onClose={toggle.close}
        />
      </InSheet>
    </Modal>
  );
}
