import { memo } from 'react';
import { TodayScreen } from '@/today/TodayScreen';

// `RedirectToGroup` opens this route with empty params. The first press on its tab removes them,
// which would render the screen again.
export default memo(TodayScreen);
