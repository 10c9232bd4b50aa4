import { memo } from 'react';
import { TodayScreen } from '@/today/TodayScreen';

export default memo(TodayScreen);
