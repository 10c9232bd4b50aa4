import { createStaffScreen } from '@/root/create-staff-screen';

export default createStaffScreen('RecordOrderScreen');
