import { useQuery } from '@tanstack/react-query';
import ImageOff from 'lucide-react-native/icons/image-off';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { download } from '../../api/download';
import { colors } from '../../theme';

/** A stored photo, filling its parent. It is fetched with the user's token and kept in memory only. */
export function Photo({ id, label, thumbnail = false }) {
  const { data, isError } = useQuery({
    queryKey: ['photo', id, thumbnail],
    queryFn: () => download(`/photos/${id}`, { thumbnail }),
    staleTime: 'static',
  });
  if (data) {
    return (
      <Image
        aria-label={label}
        source={{ uri: `data:image/jpeg;base64,${data}` }}
        resizeMode="contain"
        style={styles.frame}
      />
    );
  }
  return (
    <View style={styles.frame}>
      {isError ? (
        <ImageOff size={24} color={colors.slate} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.slate} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
