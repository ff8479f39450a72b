import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { size } from '../../theme';
import { StandingPill } from './pills';

/** Heads a card with a customer's name, which opens them, and their standing. */
export function CustomerHeading({ customer: { id, name, standing }, note }) {
  const { navigate } = useNavigation();
  return (
    <Row>
      <Avatar name={name} />
      <Touchable onPress={() => navigate('Party', { id })} style={styles.name}>
        <Text variant="heading">{`${name}\u00A0›`}</Text>
        {Boolean(note) && <Text variant="note">{note}</Text>}
      </Touchable>
      <StandingPill standing={standing} />
    </Row>
  );
}

const styles = StyleSheet.create({
  name: {
    flex: 1,
    minHeight: size.touch,
    justifyContent: 'center',
  },
});
