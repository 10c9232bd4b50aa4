import { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';

/** The routes within one tab, stacked over its index while the tab bar stays in view. */
export function TabStack({ animated = true }: { animated?: boolean }) {
  return (
    <Stack
      screenOptions={{ headerShown: false, animation: animated ? 'default' : 'none' }}
      screenListeners={({ navigation }) => ({
        // A link can open a detail directly, which needs the index inserted under it. The router's
        // `withAnchor` option would do that, but it adds `?initial=false` to the URL.
        state() {
          const state = navigation.getState();
          if (state.routes[0]?.name === 'index') return;
          const routes = [{ name: 'index' }, ...state.routes];
          navigation.dispatch(CommonActions.reset({ ...state, routes, index: state.index + 1 }));
        },
      })}
    />
  );
}
