import { reportExamples } from '@nameplate/common/analytics';
import { MAX_PROMPT_LENGTH } from '@nameplate/common/schemas/analytics';
import { useState } from 'react';
import { Card } from '../../../components/Card';
import { ChoiceChips } from '../../../components/Chips';
import { StoreSwitcher } from '../../../components/StoreSwitcher';
import { Text } from '../../../components/Text';
import { AskingScreen } from '../../../components/ai/AskingScreen';
import { TextBox } from '../../../components/forms/TextBox';
import { useSession } from '../../../store/session';
import { useAsking } from '../useAsking';

export function ReportsScreen() {
  const [store] = useSession(session => session.stores);
  const asking = useAsking('/ai/reports', 'Report');
  const [prompt, setPrompt] = useState('');
  const request = prompt.trim() && { prompt };
  const examples = reportExamples(store.name).map(label => ({
    label,
    value: label,
  }));

  function change(text) {
    if (asking.isError) asking.reset();
    setPrompt(text);
  }

  return (
    <AskingScreen
      title="AI reports"
      kind="report"
      onOpen={asking.open}
      footer={{ primary: asking.buttonFor('Write the report', request) }}
    >
      <StoreSwitcher />
      <Card>
        <TextBox
          multiline
          label="What would you like to know?"
          placeholder="Best sellers last month"
          maxLength={MAX_PROMPT_LENGTH}
          value={prompt}
          error={asking.error?.field === 'prompt' && asking.error.message}
          onChangeText={change}
        />
      </Card>
      <Card title="Examples">
        <ChoiceChips wrap options={examples} value={prompt} onChange={change} />
        <Text variant="caption">
          Name any period, and any store, salesperson, channel, category, brand
          or product.
        </Text>
      </Card>
    </AskingScreen>
  );
}
