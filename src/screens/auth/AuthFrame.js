import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Microwave from 'lucide-react-native/icons/microwave';
import Refrigerator from 'lucide-react-native/icons/refrigerator';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Tv from 'lucide-react-native/icons/tv';
import WashingMachine from 'lucide-react-native/icons/washing-machine';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradient } from '../../components/Gradient';
import { IconButton } from '../../components/IconButton';
import { Column, Row } from '../../components/Layout';
import { Logo } from '../../components/Logo';
import { Text } from '../../components/Text';
import { colors, space } from '../../theme';

const APPLIANCES = [Refrigerator, WashingMachine, Tv, Microwave, Smartphone];

/** A brand panel over a form. The first screen's panel is tall; the others' lead back to it. */
export function AuthFrame({ title, message, isFirst, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[
          styles.content,
          { paddingBottom: insets.bottom },
        ]}
      >
        <View style={[styles.panel, isFirst && styles.tallPanel]}>
          <Gradient
            from={colors.navy}
            to={colors.slate}
            start={0.35}
            slant={0.3}
          />
          <Column gap="sm" style={styles.brand}>
            <Logo width={isFirst ? 68 : 44} />
            <Text
              variant="display"
              role="heading"
              color={colors.white}
              align="center"
            >
              {title}
            </Text>
            <Text color={colors.white} align="center">
              {message}
            </Text>
            {isFirst && (
              <Row gap="xl" style={styles.appliances}>
                {APPLIANCES.map((Icon, index) => (
                  <Icon key={index} size={34} color={colors.white} />
                ))}
              </Row>
            )}
          </Column>
          {!isFirst && (
            <IconButton
              icon={ArrowLeft}
              label="Back"
              color={colors.white}
              onPress={navigation.goBack}
              style={styles.back}
            />
          )}
        </View>
        <Column gap="md" style={styles.form}>
          {children}
        </Column>
      </ScrollView>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.navy },
  content: { flexGrow: 1, backgroundColor: colors.white },
  panel: { justifyContent: 'center', backgroundColor: colors.navy },
  tallPanel: { flexGrow: 1.2 },
  brand: { alignItems: 'center', padding: space.xl },
  appliances: { marginTop: space.xl, opacity: 0.6 },
  back: { position: 'absolute', top: space.sm, left: space.xs },
  form: { flexGrow: 1, padding: space.xl },
});
