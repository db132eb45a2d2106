export { ApproachSwitch } from './approach-switch';
export { FamiliesScreen } from './families-screen';
export { WaitingRequests } from './waiting-requests';
