import { Stack } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { createContext, use, type ReactNode } from 'react';
import { SplitView, useWide } from '@/ui';

const IndexContent = createContext<ReactNode>(null);

interface ListDetailStackProps {
  list: ReactNode;
  /** Fills the detail's place on a wide window while nothing is open. */
  placeholder: ReactNode;
}

/**
 * The layout of a tab whose routes are the details of one list. On a phone they stack over the
 * list; on a wide window they open beside it, and it keeps its place.
 */
export function ListDetailStack({ list, placeholder }: ListDetailStackProps) {
  const wide = useWide();
  return (
    <IndexContent value={wide ? placeholder : list}>
      <SplitView
        list={wide && list}
        detail={
          <Stack
            screenOptions={{ headerShown: false, animation: wide ? 'none' : 'default' }}
            screenListeners={({ navigation }) => ({
              // A notification can lead straight to a detail, which needs its list put under it.
              focus() {
                const state = navigation.getState();
                if (state.routes[0]?.name === 'index') return;
                const routes = [{ name: 'index' }, ...state.routes];
                navigation.dispatch(
                  CommonActions.reset({ ...state, routes, index: state.index + 1 }),
                );
              },
            })}
          />
        }
        placeholder={null}
      />
    </IndexContent>
  );
}

/** The index route of a `ListDetailStack`. */
export const ListDetailIndex = () => use(IndexContent);
