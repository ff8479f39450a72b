import { PortalProvider } from '@gorhom/portal';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { authScreens } from '../screens/auth';
import { useSession } from '../store/session';
import { WhileSignedIn } from './WhileSignedIn';
import { screens } from './screens';

const Stack = createNativeStackNavigator();
const BROWSER_TITLE = { formatter: (_, route) => `Nameplate · ${route?.name}` };

export function Navigator() {
  const isSignedIn = useSession(session => Boolean(session.token));
  return (
    <NavigationContainer documentTitle={BROWSER_TITLE}>
      {isSignedIn && <WhileSignedIn />}
      <PortalProvider>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(isSignedIn ? screens : authScreens).map(
            ([name, component]) => (
              <Stack.Screen
                key={name}
                name={name}
                component={component}
                initialParams={{}}
              />
            ),
          )}
        </Stack.Navigator>
      </PortalProvider>
    </NavigationContainer>
  );
}
