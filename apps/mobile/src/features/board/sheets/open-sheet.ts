export interface ChildSheet {
  kind: 'menu' | 'call' | 'handover' | 'absence' | 'other_ride' | 'note';
  studentId: string;
}

export type OpenSheet =
  | ChildSheet
  | { kind: 'tripMenu' | 'closeTrip' | 'changeVan' | 'headCount' }
  | { kind: 'carry'; name: string };
