import { StyleSheet } from 'react-native';
import { Screen, Stack } from '../../components/ui';
import { Logo } from './Logo';

/** Continues the native launch screen while the cache is read. */
export function LaunchScreen() {
  return (
    <Screen isEdgeToEdge>
      <Stack fill style={styles.container}>
        <Logo />
      </Stack>
    </Screen>
  );
}

const styles = StyleSheet.create({ container: { alignItems: 'center', justifyContent: 'center' } });
