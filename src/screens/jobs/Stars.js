import { STARS } from '@nameplate/common/jobs';
import Star from 'lucide-react-native/icons/star';
import StarHalf from 'lucide-react-native/icons/star-half';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/Layout';
import { colors } from '../../theme';

const FILLED = { color: colors.amber, fill: colors.amber };
const EMPTY = { color: colors.line, fill: colors.line };

/** A rating, to the nearest half star. */
export function Stars({ rating, size = 18 }) {
  const shown = Math.round(2 * rating) / 2;
  return (
    <Row gap="xs" role="img" accessible aria-label={`${shown} of 5 stars`}>
      {STARS.map(star => (
        <View key={star}>
          <Star size={size} {...(star <= shown ? FILLED : EMPTY)} />
          {star - shown === 0.5 && (
            <View style={StyleSheet.absoluteFill}>
              <StarHalf size={size} {...FILLED} />
            </View>
          )}
        </View>
      ))}
    </Row>
  );
}
