export { disassemble, getChoseong } from 'es-hangul';
