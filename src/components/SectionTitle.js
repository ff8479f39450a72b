import { StyleSheet } from 'react-native';
import { space } from '../theme';
import { Button } from './Button';
import { Row } from './Layout';
import { Text } from './Text';

/** `action` is the props of a link at the far end. */
export function SectionTitle({ children, action }) {
  return (
    <Row style={action ? styles.withAction : styles.alone}>
      <Text variant="heading" role="heading" aria-level={2} fill>
        {children}
      </Text>
      {action && <Button kind="link" {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  alone: { marginTop: space.xs },
  withAction: { marginVertical: -space.sm, marginRight: -space.sm },
});
