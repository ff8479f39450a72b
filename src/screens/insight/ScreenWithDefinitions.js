import Info from 'lucide-react-native/icons/info';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useToggle } from '../../utils/useToggle';
import { DEFINITIONS } from './definitions';

const TITLE = 'What the figures mean';

/** A Screen whose title band opens the definitions of some `topics`. */
export function ScreenWithDefinitions({ topics, children, ...screen }) {
  const sheet = useToggle();
  const terms = topics.flatMap(topic => Object.entries(DEFINITIONS[topic]));
  return (
    <Screen
      {...screen}
      action={{ icon: Info, label: TITLE, onPress: sheet.open }}
    >
      {children}
      <Sheet toggle={sheet} title={TITLE}>
        {terms.map(([term, meaning]) => (
          <Column key={term}>
            <Text variant="strong">{term}</Text>
            <Text variant="note">{meaning}</Text>
          </Column>
        ))}
      </Sheet>
    </Screen>
  );
}
