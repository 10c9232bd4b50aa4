import { useLazyModule } from '@/platform/use-lazy-module';
import { QueryView, Screen } from '@/ui';

type ScreenName = keyof typeof import('./staff-screens');

/**
 * A component that renders the export `name` of the staff chunk, with a spinner or Retry until it
 * has loaded. Staff screens share one chunk because Expo loads at startup any module that two
 * chunks have in common.
 */
export function createStaffScreen(name: ScreenName) {
  return function LazyStaffScreen() {
    const screens = useLazyModule('staff-screens', () => import('./staff-screens'));
    const LoadedScreen = screens.data?.[name];
    if (LoadedScreen) return <LoadedScreen />;
    return (
      <Screen>
        <QueryView query={screens}>{() => null}</QueryView>
      </Screen>
    );
  };
}
