import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { shadows, space } from '../theme';
import { Banner } from './Banner';

function Message({ text1, isVisible, icon, tone }) {
  return (
    <View role="alert" aria-hidden={!isVisible} style={styles.frame}>
      <Banner icon={icon} tone={tone} style={shadows.raised}>
        {text1}
      </Banner>
    </View>
  );
}

const config = {
  success: toast => <Message {...toast} icon={CircleCheck} tone="good" />,
  error: toast => <Message {...toast} icon={CircleAlert} tone="bad" />,
};

export function Toasts() {
  return (
    <Toast config={config} topOffset={useSafeAreaInsets().top + space.xs} />
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'stretch', paddingHorizontal: space.sm },
});
