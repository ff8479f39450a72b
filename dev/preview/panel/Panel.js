import { useEffect, useState } from 'react';
import { TypedLine } from '../TypedLine';
import { scans } from '../standIns/camera';
import { transcripts } from '../standIns/speech';
import { SWITCH_LABELS, useSwitches } from '../standIns/switches';
import { Logins } from './Logins';

const POLL_MS = 2000;
const MESSAGES_SHOWN = 5;

export function Panel() {
  const { logins, messages } = useDevServer();
  return (
    <>
      {logins.length > 0 && <Logins logins={logins} />}
      <Switches />
      <Senses />
      <Messages messages={messages} />
    </>
  );
}

function useDevServer() {
  const [answer, setAnswer] = useState({ logins: [], messages: [] });
  useEffect(() => {
    async function load() {
      const isShown = document.getElementById('panel').offsetWidth > 0;
      if (!isShown || !navigator.onLine) return;
      setAnswer(await (await fetch('/dev/panel')).json());
    }
    load();
    const timer = setInterval(load, POLL_MS);
    return () => clearInterval(timer);
  }, []);
  return answer;
}

function Switches() {
  const switches = useSwitches();
  return (
    <section>
      <h2>Make trouble</h2>
      {Object.entries(SWITCH_LABELS).map(([name, label]) => (
        <label key={name}>
          <input
            type="checkbox"
            checked={Boolean(switches[name])}
            onChange={() => useSwitches.setState({ [name]: !switches[name] })}
          />
          {label}
        </label>
      ))}
    </section>
  );
}

function Senses() {
  return (
    <section>
      <h2>Camera and microphone</h2>
      <TypedLine
        label="Scan a code"
        onEnter={scans.send}
        disabled={!scans.useIsHeard()}
      />
      <TypedLine
        label="Say an order"
        onEnter={transcripts.send}
        disabled={!transcripts.useIsHeard()}
      />
      <small>These work while the app is scanning or listening.</small>
    </section>
  );
}

function Messages({ messages }) {
  const newestFirst = messages.slice(-MESSAGES_SHOWN).reverse();
  return (
    <section>
      <h2>Mail and SMS</h2>
      {messages.length === 0 && (
        <small>Invites and sign-in codes arrive here.</small>
      )}
      {newestFirst.map(({ to, text }, index) => (
        <p key={index}>
          <small>To {to}</small>
          {text}
        </p>
      ))}
    </section>
  );
}
