import { TypedLine } from '../TypedLine';
import { createFeed } from './feed';
import { requestPermission } from './switches';

export const transcripts = createFeed();

export const speech = {
  requestPermission,

  listen({ onText, onEnd }) {
    let isListening = true;
    const hangUp = transcripts.listen(text => {
      onText(text);
      stop();
    });
    function stop() {
      if (!isListening) return;
      isListening = false;
      hangUp();
      onEnd();
    }
    return stop;
  },
};

/** Lies over the top of the phone while the app is listening. */
export function Microphone() {
  if (!transcripts.useIsHeard()) return null;
  return (
    <div className="microphone">
      <TypedLine label="Words spoken" onEnter={transcripts.send} autoFocus />
    </div>
  );
}
