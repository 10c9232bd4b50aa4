import { memo } from 'react';
import { CaregiverAlertsScreen } from '@/caregiver/CaregiverAlertsScreen';

export default memo(CaregiverAlertsScreen);
