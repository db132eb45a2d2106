export { assign, setup, transition } from 'xstate';
