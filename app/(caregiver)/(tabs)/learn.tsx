import { memo } from 'react';
import { LearnScreen } from '@/training/LearnScreen';

export default memo(LearnScreen);
