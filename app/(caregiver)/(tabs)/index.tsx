import { memo } from 'react';
import { CaregiverHomeScreen } from '@/caregiver/CaregiverHomeScreen';

export default memo(CaregiverHomeScreen);
