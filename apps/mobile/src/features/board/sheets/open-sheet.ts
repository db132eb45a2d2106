export interface ChildSheet {
  kind: 'menu' | 'call' | 'handover' | 'absence' | 'other_ride' | 'note';
  studentId: string;
}

export type OpenSheet =
  | ChildSheet
  | { kind: 'tripMenu' | 'closeTrip' | 'changeVan' | 'announce' | 'headCount' }
  /** `unmatchedId` is the entry of a typed name that is being put right. */
  | { kind: 'carry'; name: string; unmatchedId?: string };
