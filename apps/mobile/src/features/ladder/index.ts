export { DrillSection } from './drill-section';
export { LadderForm } from './ladder-form';
export { useIncidentStops } from './use-incident-stops';
