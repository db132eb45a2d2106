export { default as HostedMap } from './leaflet-map';
