import { useWindowDimensions } from 'react-native';
import { layout } from './theme/tokens';

/** Whether the window has room for a sidebar, a list and a detail side by side. */
export const useWide = () => useWindowDimensions().width >= layout.wideFrom;
