export { AcademyScreen } from './academy-screen';
export { NextSetupStep, SetupGuide } from './setup-guide';
