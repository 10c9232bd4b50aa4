import { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** The routes within one tab, stacked over its index while the tab bar stays in view. */
export function TabStack({ animated = true }: { animated?: boolean }) {
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: animated ? 'default' : 'none' }}
      screenListeners={({ navigation }) => ({
        // A notification can lead straight to a detail, which needs the index put under it.
        focus() {
          const state = navigation.getState();
          if (state.routes[0]?.name === 'index') return;
          const routes = [{ name: 'index' }, ...state.routes];
          navigation.dispatch(CommonActions.reset({ ...state, routes, index: state.index + 1 }));
        },
      })}
    />
  );
}
