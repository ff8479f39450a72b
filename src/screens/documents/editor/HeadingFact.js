import { Fact } from '../../../components/Facts';
import { Text } from '../../../components/Text';
import { useFieldError } from '../../../store/editor';

/** A Fact that opens a picker, with the server's reason if it refused that `field`. */
export function HeadingFact({ field, ...fact }) {
  const error = useFieldError(field);
  return (
    <Fact tone={error && 'bad'} {...fact}>
      {error && (
        <Text variant="caption" tone="bad">
          {error}
        </Text>
      )}
    </Fact>
  );
}
