import { Scanner } from '../../components/scanner/Scanner';

/** Reads one serial, and closes. */
export function SerialScanner({ toggle, onSerial }) {
  function take(code) {
    onSerial(code);
    toggle.close();
    return { tone: 'good', message: code };
  }

  return <Scanner toggle={toggle} title="Scan the serial" onCode={take} />;
}
