import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Column, Row } from '../../components/Layout';
import { RowCard } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useField } from '../../components/forms/fields';
import { colors, space } from '../../theme';
import { useFormat } from '../../utils/useFormat';
import { hoursOf } from './wording';

function TechnicianRow({
  technician: { name, visits, hasClash },
  isChosen,
  onPress,
}) {
  const format = useFormat();
  const Mark = isChosen ? CircleCheck : Circle;
  const hours = visits.map(visit => hoursOf(visit, format)).join(', ');
  return (
    <Touchable role="radio" aria-checked={isChosen} onPress={onPress}>
      <Row gap="md" style={styles.row}>
        <Mark size={22} color={isChosen ? colors.navy : colors.outline} />
        <Column fill>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {hours ? `Booked ${hours}` : 'No other visits that day'}
          </Text>
        </Column>
        <Pill
          label={hasClash ? 'Busy' : 'Free'}
          tone={hasClash ? 'waiting' : 'good'}
        />
      </Row>
    </Touchable>
  );
}

export function TechnicianField({ form, name, technicians }) {
  const { value, onChange, error } = useField(form, name);
  const chosen = technicians.find(({ id }) => id === value);
  return (
    <>
      {error && (
        <Text tone="bad" role="alert">
          {error}
        </Text>
      )}
      <RowCard>
        {technicians.map(technician => (
          <TechnicianRow
            key={technician.id}
            technician={technician}
            isChosen={technician === chosen}
            onPress={() => onChange(technician.id)}
          />
        ))}
      </RowCard>
      {chosen?.hasClash && (
        <Banner icon={TriangleAlert}>
          {chosen.name} has another visit then. Both will be marked as a clash.
        </Banner>
      )}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: space.sm } });
