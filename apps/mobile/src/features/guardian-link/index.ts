export { ApproachSwitch } from './approach-switch';
