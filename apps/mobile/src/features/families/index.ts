export { ApproachSwitch } from './approach-switch';
export { DefaultNotices } from './default-notices';
export { FamiliesScreen } from './families-screen';
export { WaitingRequests } from './waiting-requests';
