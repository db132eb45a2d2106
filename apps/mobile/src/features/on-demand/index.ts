export { screenOnDemand } from './screen-on-demand';
