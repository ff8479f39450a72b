import Route from 'lucide-react-native/icons/route';
import SearchX from 'lucide-react-native/icons/search-x';
import { useEffect } from 'react';
import { resolveCode } from '../../api/codes';
import { useList, useRecord } from '../../api/queries';
import { Screen } from '../../components/Screen';
import { SearchBox } from '../../components/SearchBox';
import { EmptyState } from '../../components/States';
import { Scanner } from '../../components/scanner/Scanner';
import { useSearch } from '../../utils/useSearch';
import { useToggle } from '../../utils/useToggle';
import { Trace } from './Trace';
import { UnitList } from './UnitRows';
import { nextStepsFor } from './nextSteps';

function Matches({ q, onTrace, onScan }) {
  const query = useList('/serials', { q }, { enabled: Boolean(q) });
  if (!q) {
    return (
      <EmptyState
        icon={Route}
        title="Follow one unit"
        message="Scan its serial or type part of it, to see who has it and all that happened to it."
        action={{ label: 'Scan a serial', onPress: onScan }}
      />
    );
  }
  return (
    <UnitList
      query={query}
      empty={{
        icon: SearchX,
        title: 'None in your stores',
        message: 'A whole serial is found anywhere in the company.',
        action: { label: 'Trace it as typed', onPress: () => onTrace(q) },
      }}
    />
  );
}

/** Shows the trace of the `serial` in its params, and while there is none, what matches the typing. */
export function SerialTraceScreen({ route, navigation }) {
  const { serial, partial } = route.params;
  const scanner = useToggle();
  const {
    q,
    box: { value: typed, onChangeText: setTyped },
  } = useSearch(serial ?? partial);
  const query = useRecord(
    '/serials/trace',
    { serial },
    { enabled: Boolean(serial) },
  );
  const trace = code => navigation.setParams({ serial: code });

  useEffect(() => {
    if (serial) setTyped(serial);
  }, [serial, setTyped]);

  function type(text) {
    setTyped(text);
    trace(undefined);
  }

  async function traceScanned(code) {
    const { unit, product } = await resolveCode(code);
    if (product && !unit)
      return {
        tone: 'waiting',
        message: `That is the barcode of ${product.name}. Scan its serial.`,
      };
    scanner.close();
    trace(code);
    return { tone: 'good', message: code };
  }

  return (
    <Screen
      title="Serial trace"
      {...(query.data && nextStepsFor(query.data, navigation.navigate))}
      toolbar={
        <SearchBox
          placeholder="Serial, or part of one"
          value={typed}
          onChangeText={type}
          onSubmitEditing={() => trace(typed.trim())}
          onScan={scanner.open}
        />
      }
    >
      {serial ? (
        <Trace query={query} onCorrected={trace} />
      ) : (
        <Matches q={q} onTrace={trace} onScan={scanner.open} />
      )}
      <Scanner toggle={scanner} title="Scan a serial" onCode={traceScanned} />
    </Screen>
  );
}
