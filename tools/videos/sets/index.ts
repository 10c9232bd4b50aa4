export { AmbulanceOnCall } from './AmbulanceOnCall';
export { Backdrop } from './Backdrop';
export { ChestCloseUp, pushPoint } from './ChestCloseUp';
export { DoctorOnCall } from './DoctorOnCall';
export { HandWashing } from './HandWashing';
export { Park } from './Park';
export { phoning } from './phoning';
export { Room } from './Room';
