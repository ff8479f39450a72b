import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import Copy from 'lucide-react-native/icons/copy';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chips';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { Pill } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../theme';
import { shareText } from '../../../utils/handOver';
import { useFormat } from '../../../utils/useFormat';
import { ReasonPill } from '../pills';
import { useSuggestionSteps } from './useSuggestionSteps';

const EVIDENCE = {
  document: { icon: FileText, screen: 'Document', param: 'id' },
  serial: { icon: Barcode, screen: 'SerialTrace', param: 'serial' },
  job: { icon: Wrench, screen: 'Job', param: 'id' },
};

function Evidence({ evidence }) {
  const { navigate } = useNavigation();
  return (
    <Row wrap style={styles.evidence}>
      {evidence.map(({ type, id, label }) => {
        const { icon, screen, param } = EVIDENCE[type];
        const open = () => navigate(screen, { [param]: id });
        return <Chip key={id} icon={icon} label={label} onPress={open} />;
      })}
    </Row>
  );
}

/** A suggestion for one customer, or a segment's campaign, which has no kind or evidence. */
export function SuggestionCard({ suggestion }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { primary, secondary } = useSuggestionSteps(suggestion);
  const { kind, title, reason, evidence, offer, message } = suggestion;
  const aside = offer ? (
    <Pill tone="good" label={`${format.count(offer.available)} in stock`} />
  ) : (
    kind && <ReasonPill kind={kind} />
  );

  return (
    <Card title={title} aside={aside}>
      <Text variant="note">{reason}</Text>
      {evidence && <Evidence evidence={evidence} />}
      {offer && (
        <ListRow
          title={offer.name}
          note={offer.merits}
          value={format.shortMoney(offer.price)}
          onPress={() => navigate('Product', { id: offer.productId })}
        />
      )}
      <Text selectable style={styles.message}>
        {message}
      </Text>
      <Row wrap gap="xs">
        <Button fill kind="soft" icon={Copy} {...secondary} label="Copy" />
        <Button
          fill
          kind="soft"
          icon={Share2}
          label="Share"
          onPress={() => shareText(message)}
        />
        {primary && <Button fill kind="soft" {...primary} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A chip is drawn smaller than its touch target.
  evidence: { rowGap: 0, marginVertical: -space.xs },
  message: {
    padding: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.mint,
  },
});
