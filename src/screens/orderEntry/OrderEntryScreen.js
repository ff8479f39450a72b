import { useState } from 'react';
import { api } from '../../api/client';
import { DiscardGuard } from '../../components/DiscardGuard';
import { Screen } from '../../components/Screen';
import { Tabs } from '../../components/Tabs';
import { useIsOnline } from '../../store/connection';
import { PasteInput } from './PasteInput';
import { PhotoInput } from './PhotoInput';
import { ProposedLines } from './ProposedLines';
import { VoiceInput } from './VoiceInput';
import { useAddToDocument } from './useAddToDocument';
import { useProposal } from './useProposal';

const PATH = '/ai/order-lines';
const TABS = [
  { key: 'paste', label: 'Paste text' },
  { key: 'voice', label: 'Voice' },
  { key: 'photo', label: 'Photo' },
];

export function OrderEntryScreen() {
  const isOnline = useIsOnline();
  const [tab, setTab] = useState('paste');
  const [denied, setDenied] = useState(null);
  const proposals = {
    paste: useProposal(text => api.post(PATH, { text })),
    voice: useProposal(transcript => api.post(PATH, { transcript })),
    photo: useProposal(photo => api.upload(PATH, photo)),
  };
  const proposal = proposals[tab];
  const add = useAddToDocument(proposal.lines);
  const find = {
    label: 'Find products',
    disabled: !proposal.input || !isOnline,
    isBusy: proposal.isReading,
    onPress: proposal.read,
  };

  function fallBack(permission) {
    setDenied(permission);
    setTab('paste');
  }

  function editAsText(text) {
    proposals.paste.setInput(text);
    setTab('paste');
  }

  const inputs = {
    paste: <PasteInput proposal={proposals.paste} denied={denied} />,
    voice: (
      <VoiceInput
        proposal={proposals.voice}
        isShown={tab === 'voice'}
        onDenied={() => fallBack('microphone')}
      />
    ),
    photo: (
      <PhotoInput
        proposal={proposals.photo}
        onDenied={() => fallBack('camera')}
        onEditText={editAsText}
      />
    ),
  };

  return (
    <Screen
      title="AI order entry"
      secondary={{
        label: 'Clear',
        disabled: proposal.isReading || !(proposal.input || proposal.lines),
        onPress: proposal.clear,
      }}
      primary={proposal.isCurrent ? add : find}
    >
      <Tabs tabs={TABS} value={tab} onChange={setTab}>
        {({ key }) => (
          <ProposedLines proposal={proposals[key]}>{inputs[key]}</ProposedLines>
        )}
      </Tabs>
      <DiscardGuard
        isOn={Object.values(proposals).some(({ input }) => input)}
        goesTo="DocumentEditor"
      />
    </Screen>
  );
}
