import 'react-native';

declare module 'react-native' {
  interface ViewProps {
    /** Web only: removes the view and its descendants from the focus order. */
    inert?: boolean;
  }
}
