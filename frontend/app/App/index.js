import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import SignIn from '@/app/auth/SignIn';
import RoleNavigator from '@/app/navigation/RoleNavigator';
import { useWorkspace, WorkspaceContext } from '@/components/hooks/useWorkspace';
import { Awaiting, Blank, Button, Spinner } from '@/components/ui';
import { session } from '@/stores';
import { resources } from '@/stores/resources';
import GestureRoot from './GestureRoot';
import styles from './styles';

const FONTS = { Inter_400Regular, Inter_600SemiBold, Inter_800ExtraBold, ...Ionicons.font };

function Stopped({ children }) {
  return (
    <View style={styles.centred}>
      {children}
      <Button kind="quiet" label="Sign out" onPress={() => session.signOut()} />
    </View>
  );
}

function Crashed({ resetErrorBoundary }) {
  return (
    <Stopped>
      <Blank
        icon="warning-outline"
        title="This screen could not be shown"
        text="Work that was saved on this device is safe."
      >
        <Button harmless kind="plain" label="Try again" onPress={() => resetErrorBoundary()} />
      </Blank>
    </Stopped>
  );
}

function SignedIn() {
  const entry = useStore(useWorkspace().cache.store, ({ entries }) => entries[resources.me.key]);
  if (entry?.data) return <RoleNavigator key={`${entry.data.role} ${entry.data.orgId}`} role={entry.data.role} />;
  return entry?.error ? (
    <Stopped>
      <Awaiting live={entry} />
    </Stopped>
  ) : (
    <View style={styles.centred}>
      <Spinner />
    </View>
  );
}

function Session() {
  const { phase, workspace, message } = useStore(session.store);
  if (phase === 'signed_out') return <SignIn message={message} />;
  if (phase === 'broken')
    return (
      <Stopped>
        <Blank icon="warning-outline" title="The app cannot start" text={message} />
      </Stopped>
    );
  return (
    workspace && (
      <WorkspaceContext value={workspace}>
        <ErrorBoundary FallbackComponent={Crashed} onError={(error) => globalThis.reportError?.(error)}>
          <SignedIn />
        </ErrorBoundary>
      </WorkspaceContext>
    )
  );
}

export default function App() {
  const [fontsLoaded, fontError] = useFonts(FONTS);
  return (
    <GestureRoot style={styles.app}>
      <SafeAreaProvider>
        <StatusBar style="light" />
        {(fontsLoaded || fontError) && <Session />}
      </SafeAreaProvider>
    </GestureRoot>
  );
}
