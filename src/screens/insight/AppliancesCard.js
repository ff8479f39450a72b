import { WORN_OUT } from '@nameplate/common/insight';
import { dotted } from '@nameplate/common/prose';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ProgressBar } from '../../components/ProgressBar';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colors, size, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';

function Appliance({
  appliance: { productId, name, boughtOn, wear, warrantyUntil },
}) {
  const { navigate } = useNavigation();
  const format = useFormat();
  const open = () => navigate('Product', { id: productId });
  return (
    <Touchable onPress={open} style={styles.appliance}>
      <Text variant="strong">{`${name}\u00A0›`}</Text>
      <Text variant="caption">
        {dotted(
          `Bought ${format.date(boughtOn, 'MMM YYYY')}`,
          warrantyUntil && `Warranty until ${format.date(warrantyUntil)}`,
        )}
      </Text>
      {wear !== null && (
        <Row>
          <Column fill>
            <ProgressBar
              fraction={wear}
              color={wear >= WORN_OUT ? colors.amber : colors.navy}
            />
          </Column>
          <Text variant="caption" align="right" style={styles.wear}>
            {wear > 1
              ? 'Past its usual life'
              : `${format.percent(wear)} of its life`}
          </Text>
        </Row>
      )}
    </Touchable>
  );
}

export function AppliancesCard({ appliances }) {
  if (appliances.length === 0) return null;
  return (
    <Card title="What they own">
      {appliances.map(appliance => (
        <Appliance key={appliance.productId} appliance={appliance} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  appliance: { minHeight: size.touch, justifyContent: 'center' },
  wear: { minWidth: 100, marginTop: space.xs },
});
