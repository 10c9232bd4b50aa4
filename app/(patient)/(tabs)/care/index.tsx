import { memo } from 'react';
import { CareScreen } from '@/care/CareScreen';

export default memo(CareScreen);
