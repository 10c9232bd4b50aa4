import { memo } from 'react';
import { PlanScreen } from '@/plan/PlanScreen';

export default memo(PlanScreen);
