import SearchX from 'lucide-react-native/icons/search-x';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { FlatList } from 'react-native';
import { Column } from '../../components/Layout';
import { pageStyles } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { AllowanceNote } from '../../components/ai/AllowanceNote';
import { ProductPicker } from '../../components/pickers/ProductPicker';
import { useToggle } from '../../utils/useToggle';
import { MatchedLine } from './MatchedLine';
import { UnmatchedLine } from './UnmatchedLine';

const NOT_ASKED = {
  icon: Sparkles,
  title: 'Lines appear here',
  message: 'You check each product and quantity before anything is added.',
};
const NONE_FOUND = {
  icon: SearchX,
  title: 'No products to add',
  message: 'Name each product and how many, such as “2 fridges, 1 wall mount”.',
};

/** One tab's page: its input, which is the children, over the lines proposed for it. */
export function ProposedLines({ proposal, children }) {
  const { lines = [] } = proposal;
  const picker = useToggle();
  const [pickingFor, setPickingFor] = useState(null);

  function renderLine({ item: line }) {
    const Line = line.product ? MatchedLine : UnmatchedLine;
    function search() {
      setPickingFor(line);
      picker.open();
    }
    return <Line line={line} proposal={proposal} onSearch={search} />;
  }

  return (
    <>
      <FlatList
        data={lines}
        keyExtractor={line => String(line.key)}
        renderItem={renderLine}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={pageStyles.content}
        ListHeaderComponent={
          <Column gap="md">
            {children}
            {!proposal.isCurrent && <AllowanceNote />}
            {lines.length > 0 && <SectionTitle>Proposed lines</SectionTitle>}
          </Column>
        }
        ListEmptyComponent={
          <EmptyState {...(proposal.lines ? NONE_FOUND : NOT_ASKED)} />
        }
        ListFooterComponent={
          lines.some(line => !line.product) && (
            <Text variant="caption" align="center">
              A red line is left out until you pick its product.
            </Text>
          )
        }
      />
      <ProductPicker
        toggle={picker}
        onPick={product => proposal.pick(pickingFor, product)}
      />
    </>
  );
}
