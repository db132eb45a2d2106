export { Virtualizer, type VirtualizerHandle } from 'virtua';
