export { deviceSimulator } from '../../../dev/stand-ins/device-bridge';
export { Refused } from '../../doubles/route';
export { addMessage } from '../../doubles/routes/chat';
export { changeIncident, openIncident } from '../../doubles/routes/incidents';
export { meanwhile, openApp, pass, restartApp, setNetwork } from './app';
export { phone } from './phone';
export { server } from './server';
