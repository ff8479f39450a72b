import Mic from 'lucide-react-native/icons/mic';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceChips } from '../../components/Chips';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { colors, radius, shadows, tones } from '../../theme';
import { optionsFrom } from '../../utils/options';
import { MessageBox } from './MessageBox';
import { useDictation } from './useDictation';

const LANGUAGES = optionsFrom({ 'en-US': 'English', 'zh-CN': '中文' });

const phoneLanguage = () =>
  new Intl.DateTimeFormat().resolvedOptions().locale.startsWith('zh')
    ? 'zh-CN'
    : 'en-US';

export function VoiceInput({ proposal, isShown, onDenied }) {
  const [language, setLanguage] = useState(phoneLanguage);
  const { isListening, toggle } = useDictation({
    proposal,
    language,
    isShown,
    onDenied,
  });
  return (
    <>
      <Card>
        <Row gap="lg">
          <Column fill>
            <Text variant="strong" aria-live="polite">
              {isListening ? 'Listening…' : 'Tap and say the order'}
            </Text>
            <Text variant="caption">Name each product and how many.</Text>
            <ChoiceChips
              wrap
              options={LANGUAGES}
              value={language}
              onChange={setLanguage}
            />
          </Column>
          <IconButton
            icon={isListening ? Square : Mic}
            label={isListening ? 'Stop listening' : 'Start listening'}
            color={colors.white}
            iconSize={28}
            onPress={toggle}
            style={[styles.microphone, isListening && styles.listening]}
          />
        </Row>
      </Card>
      <MessageBox
        proposal={proposal}
        label="Transcript"
        placeholder="Your words appear here, and you can correct them"
        readOnly={isListening}
      />
    </>
  );
}

const styles = StyleSheet.create({
  microphone: {
    ...shadows.raised,
    width: 68,
    height: 68,
    borderRadius: radius.round,
    backgroundColor: colors.navy,
  },
  listening: { backgroundColor: tones.bad.text },
});
