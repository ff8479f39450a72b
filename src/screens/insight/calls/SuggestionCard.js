import { dotted } from '@nameplate/common/prose';
import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import FileText from 'lucide-react-native/icons/file-text';
import Share2 from 'lucide-react-native/icons/share-2';
import Wrench from 'lucide-react-native/icons/wrench';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip, ChipRow } from '../../../components/Chips';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Layout';
import { ListRow } from '../../../components/ListRow';
import { ProductIcon } from '../../../components/ProductIcon';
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
    <ChipRow>
      {evidence.map(({ type, id, label }) => {
        const { icon, screen, param } = EVIDENCE[type];
        const open = () => navigate(screen, { [param]: id });
        return <Chip key={id} icon={icon} label={label} onPress={open} />;
      })}
    </ChipRow>
  );
}

function Message({ text }) {
  return (
    <Row gap={null} align="flex-start" style={styles.message}>
      <Text selectable fill style={styles.words}>
        {text}
      </Text>
      <IconButton
        icon={Share2}
        iconSize={18}
        label="Share message"
        onPress={() => shareText(text)}
      />
    </Row>
  );
}

function Steps({ suggestion }) {
  const { primary, secondary } = useSuggestionSteps(suggestion);
  return (
    <Row>
      <Button fill kind="soft" {...secondary} />
      <Button fill kind="soft" {...primary} />
    </Row>
  );
}

/**
 * A suggestion for one customer, or a segment's campaign, which has no kind or evidence.
 * It needs `ownButtons` unless those at the foot of the screen act on it.
 */
export function SuggestionCard({ suggestion, ownButtons }) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const { kind, title, reason, evidence, offer, message } = suggestion;
  return (
    <Card title={title} aside={kind && <ReasonPill kind={kind} />}>
      <Text variant="note">{reason}</Text>
      <Message text={message} />
      {offer && (
        <ListRow
          lead={<ProductIcon product={offer} />}
          title={offer.name}
          note={dotted(
            `${format.count(offer.available)} in stock`,
            offer.merits,
          )}
          value={format.shortMoney(offer.price)}
          onPress={() => navigate('Product', { id: offer.productId })}
        />
      )}
      {evidence && <Evidence evidence={evidence} />}
      {ownButtons && <Steps suggestion={suggestion} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  message: { borderRadius: radius.control, backgroundColor: colors.mint },
  words: { padding: space.md, paddingRight: 0 },
});
