import { STARS } from '@nameplate/common/jobs';
import Star from 'lucide-react-native/icons/star';
import { Row } from '../../components/Layout';
import { colors } from '../../theme';

export function Stars({ rating, size = 18 }) {
  const colorOf = star =>
    star <= Math.round(rating) ? colors.amber : colors.line;
  return (
    <Row gap="xs" role="img" accessible aria-label={`${rating} of 5 stars`}>
      {STARS.map(star => (
        <Star
          key={star}
          size={size}
          color={colorOf(star)}
          fill={colorOf(star)}
        />
      ))}
    </Row>
  );
}
