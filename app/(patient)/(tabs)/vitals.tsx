import { memo } from 'react';
import { VitalsScreen } from '@/history/VitalsScreen';

export default memo(VitalsScreen);
