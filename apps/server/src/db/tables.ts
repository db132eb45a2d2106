// Generated from the migrations by `npm run tables`. Do not edit.
import type { AlertKind, AlertTimes } from '@pickup/core/contract/alerts';
import type { AuditAction } from '@pickup/core/contract/audit';
import type { Duty } from '@pickup/core/contract/board';
import type { Leg } from '@pickup/core/contract/guardian-link';
import type { LadderSettings, Medium } from '@pickup/core/contract/ladder';
import type { MessageType, NoticeStatus } from '@pickup/core/contract/notice';
import type { PushAddress as Address } from '@pickup/core/contract/push';
import type {
  Direction,
  DayException as Exception,
  WeekdayTime,
} from '@pickup/core/contract/roster-entities';
import type { Place, TripState } from '@pickup/core/contract/trips';
import type { Role } from '@pickup/core/contract/user';
import type { Outcome } from '@pickup/core/dispatcher';
import type { MessageVariables } from '@pickup/core/messages/compose';
import type { Trouble } from '@pickup/core/messages/fail-reasons';
import type { EventType, MutableType, NoticeType, Skip } from '@pickup/core/runs/taps';
import type { Day } from '@pickup/core/seoul-time';
import type { Ladder } from '@pickup/core/watchdog/ladder';
import type { ColumnType, GeneratedAlways, JSONColumnType } from 'kysely';

export type Generated<T> =
  T extends ColumnType<infer S, infer I, infer U>
    ? ColumnType<S, I | undefined, U>
    : ColumnType<T, T | undefined, T>;

export type Json = JsonValue;

export type JsonArray = JsonValue[];

export type JsonObject = {
  [x: string]: JsonValue | undefined;
};

export type JsonPrimitive = boolean | number | string | null;

export type JsonValue = JsonArray | JsonObject | JsonPrimitive;

export interface AbandonedBatch {
  academyId: Generated<string>;
  createdBy: string;
  id: string;
}

export interface Academy {
  createdAt: Generated<Instant>;
  id: Generated<string>;
  name: string;
  phone: Generated<string>;
}

export interface Acknowledgement {
  academyId: Generated<string>;
  createdAt: Instant;
  createdBy: string;
  createdByName: string;
  incidentId: string;
}

export interface Alert {
  academyId: Generated<string>;
  clearedAt: Instant | null;
  day: Day;
  escalatedAt: Instant | null;
  id: Generated<string>;
  kind: AlertKind;
  namedIds: Generated<string[]>;
  raisedAt: Instant;
  routeId: string;
  since: Instant;
  studentIds: string[];
  tripId: string | null;
  vanId: string;
}

export interface AlertSetting {
  academyId: Generated<string>;
  rungs: Generated<JSONColumnType<Partial<LadderSettings>>>;
  times: JSONColumnType<Partial<AlertTimes>>;
}

export interface Announcement {
  academyId: Generated<string>;
  children: number;
  createdAt: Instant;
  localId: string;
  messages: number;
}

export interface ApproachLook {
  academyId: Generated<string>;
  lastPointAt: Instant;
  routeId: string;
}

export interface ApproachRequest {
  academyId: Generated<string>;
  guardianId: string;
  leg: Leg;
  wanted: Generated<boolean>;
}

export interface ApproachTold {
  academyId: Generated<string>;
  guardianId: string;
  ride: string;
  routeId: string;
}

export interface AppUser {
  academyId: Generated<string | null>;
  authUid: Generated<string>;
  createdAt: Generated<Instant>;
  email: string;
  id: Generated<string>;
  linkCode: string;
  liveConsent: boolean | null;
  locationConsent: boolean | null;
  name: string;
  phone: string;
  role: Generated<Role>;
}

export interface Assignment {
  academyId: Generated<string>;
  day: Day | null;
  routeId: string;
  userId: string;
}

export interface AuditEntry {
  academyId: Generated<string>;
  action: AuditAction;
  actorId: string | null;
  actorName: string;
  createdAt: Instant;
  detail: Generated<string>;
  id: Generated<number>;
  subjectId: string | null;
}

export interface Class {
  academyId: Generated<string>;
  endTime: string;
  id: Generated<string>;
  lineageId: Generated<string>;
  name: string;
  startTime: string;
  timetableId: string;
}

export interface ClosureDay {
  academyId: Generated<string>;
  day: Day;
}

export interface Credential {
  authUid: string;
  passwordHash: string;
}

export interface CrewMember {
  academyId: Generated<string>;
  duty: Duty;
  userId: string;
  vehicleId: string;
}

export interface DayException {
  academyId: Generated<string>;
  carried: Generated<boolean>;
  createdAt: Instant;
  createdByName: string;
  direction: Direction | null;
  fromDay: Day;
  guardianId: string | null;
  id: Generated<string>;
  insteadOfRouteId: string | null;
  kind: Exception['kind'];
  note: Generated<string>;
  routeId: string | null;
  source: Generated<Exception['source']>;
  stopName: string | null;
  studentId: string;
  toDay: Day;
  visitId: string | null;
}

export interface Departure {
  academyId: Generated<string>;
  localId: string;
  routeId: string;
  tripId: string;
}

export interface Event {
  academyId: Generated<string>;
  createdBy: string;
  createdByName: string;
  day: Day;
  direction: Direction | null;
  id: string;
  occurredAt: Instant;
  place: Place | null;
  reason: string | null;
  receivedBy: string | null;
  routeId: string;
  runDay: Day;
  seq: Generated<number>;
  stopName: string;
  studentId: string;
  tripId: string | null;
  type: EventType;
  visitId: string | null;
}

export interface FamilyPass {
  academyId: Generated<string>;
  createdAt: Instant;
  guardianId: string;
  messageId: string;
  type: 'family_code' | 'family_invitation';
}

export interface FamilyRequest {
  academyId: Generated<string>;
  classId: string | null;
  createdAt: Instant;
  day: Day;
  guardianId: string;
  id: Generated<string>;
  name: string;
  note: string;
  routeId: string | null;
  state: Generated<'waiting' | 'accepted' | 'refused'>;
  studentId: string;
}

export interface FamilySignIn {
  academyId: Generated<string>;
  createdAt: Instant;
  device: string;
  id: string;
  phone: string;
  seenAt: Instant;
  tokenDigest: string;
}

export interface FormerRide {
  academyId: Generated<string>;
  direction: string | null;
  fromDay: Day | null;
  routeId: string;
  stopName: string;
  studentId: string;
  toDay: Day | null;
  visitId: string | null;
  weekdays: number[];
  weekdaysStated: boolean;
}

export interface Guardian {
  academyId: Generated<string>;
  choseNotices: Generated<boolean>;
  id: Generated<string>;
  linkConsentAt: Instant | null;
  linkConsentWithdrawn: Generated<boolean>;
  mutedTypes: Generated<MutableType[]>;
  name: string;
  phone: string;
  position: Generated<number>;
  removedAt: Instant | null;
  studentId: string;
}

export interface ImportChange {
  academyId: Generated<string>;
  change: Json;
  guardians: Json;
  importId: string;
  studentId: string;
}

export interface ImportLayout {
  academyId: Generated<string>;
  fields: string[];
  headersHash: string;
  importedAt: Instant;
}

export interface ImportMemory {
  academyId: Generated<string>;
  guardians: Json | null;
  importedAt: Instant;
  memory: Json;
  studentId: string;
}

export interface Incident {
  academyId: Generated<string>;
  alertIds: Generated<string[]>;
  climbed: Generated<number>;
  climbedAt: Instant;
  closedAt: Instant | null;
  id: Generated<string>;
  ladder: Ladder;
  openedAt: Instant;
  openedByName: string | null;
  scope: string;
  toldOf: Generated<string[]>;
}

export interface KeysInUse {
  location: string;
  signing: string;
}

export interface LinkRevocation {
  academyId: Generated<string>;
  revokedAt: Instant;
  studentId: string;
}

export interface LinkSetting {
  academyId: Generated<string>;
  approachByDefault: Generated<boolean>;
  approachMessages: boolean;
  mutedByDefault: Generated<MutableType[]>;
}

export interface LocationPoint {
  academyId: Generated<string>;
  cipher: Buffer;
  iv: Buffer;
  keyId: string;
  phoneTime: Instant;
  recordedAt: Instant;
  tripId: string;
}

export interface LogEntry {
  academyId: Generated<string>;
  createdBy: string;
  localId: string;
  madeId: string | null;
  occurredAt: Instant;
  refusal: string | null;
  routeId: string | null;
  skipped: Json;
}

export interface Message {
  academyId: Generated<string>;
  /**
   * The gateway has said that it has this attempt.
   */
  accepted: Generated<boolean>;
  alertId: string | null;
  /**
   * Rises after each certain failure, which gives the next attempt a new reference.
   */
  attempt: Generated<number>;
  /**
   * Like leftAt, but a repeat moves it on.
   */
  calledAt: Instant | null;
  /**
   * How it arrived; null until it has.
   */
  channel: Exclude<Outcome['result'], 'failed' | 'accepted'> | null;
  createdAt: Instant;
  createdBy: string | null;
  day: Day;
  /**
   * When any worker may next take it up; null once nothing is left to do.
   */
  dueAt: Instant | null;
  eventId: string | null;
  failReason: string | null;
  guardianId: string | null;
  /**
   * While it is unfinished, later messages about this child to this number must wait.
   */
  holdsLine: Generated<boolean>;
  id: string;
  incidentId: string | null;
  /**
   * Written before the gateway is called. While it is null, the message has reached nobody.
   */
  leftAt: Instant | null;
  localId: string | null;
  /**
   * A text, a call or a push. Only texts are in the log, and only their status is true.
   */
  medium: Generated<Medium>;
  occurredAt: Instant;
  receipt: string | null;
  recipient: string;
  resentAt: Instant | null;
  /**
   * The one retry for a recipient who could not be reached is spent.
   */
  retried: Generated<boolean>;
  routeId: string | null;
  /**
   * The order in which messages were queued, whatever any clock said.
   */
  seq: Generated<number>;
  /**
   * For a push: the sign-in of the device that it is for.
   */
  sessionId: string | null;
  /**
   * If this attempt left as one with siblings' messages: all their ids, its own among them.
   */
  sharedBy: string[] | null;
  state: 'queued' | 'sent' | 'failed' | 'muted' | 'withdrawn';
  /**
   * State and channel in one word, as the API and the exports show them.
   */
  status: Generated<GeneratedAlways<NoticeStatus>>;
  studentId: string | null;
  tripId: string | null;
  /**
   * A fault of the gateway or the account that this message met, even if it then went by SMS.
   */
  trouble: Trouble | null;
  /**
   * Rises whenever it changes hands. A worker's writes count only under its own turn.
   */
  turn: Generated<number>;
  type: MessageType;
  /**
   * It has a dueAt. The queue's index holds these rows alone.
   */
  unfinished: Generated<boolean>;
  updatedAt: Instant;
  variables: MessageVariables;
  withdrawn: Generated<boolean>;
}

export interface MessageTally {
  academyId: Generated<string>;
  attempts: Generated<number>;
  day: Day;
  kakao: Generated<number>;
  lms: Generated<number>;
  sms: Generated<number>;
  toStaff: boolean;
}

export interface MissedEdit {
  academyId: Generated<string>;
  fromDay: Day | null;
  id: Generated<string>;
  routeId: string | null;
  studentId: string | null;
  timetableId: string;
}

export interface PushAddress {
  academyId: Generated<string>;
  address: Address;
  sessionId: string;
  userId: string;
}

export interface ResetCode {
  digest: string;
  expiresAt: Instant;
  userId: string;
}

export interface RetentionClock {
  believed: Instant | null;
  jumpedTo: Instant | null;
  lastReading: Instant | null;
  millisSinceJump: Generated<number>;
}

export interface Ride {
  academyId: Generated<string>;
  direction: Direction | null;
  fromDay: Day | null;
  routeId: string;
  stopName: Generated<string>;
  studentId: string;
  toDay: Day | null;
  visitId: string | null;
  weekdays: Generated<number[]>;
  weekdaysStated: Generated<boolean>;
}

export interface RosterImport {
  academyId: Generated<string>;
  created: number;
  createdAt: Instant;
  id: string;
  madeTimetable: boolean;
  timetableChange: Json | null;
  timetableId: string | null;
  undoneAt: Instant | null;
  updated: number;
}

export interface Route {
  academyId: Generated<string>;
  active: Generated<boolean>;
  bringsClassId: string | null;
  deletedAt: Instant | null;
  departureStated: Generated<boolean>;
  departureTime: string | null;
  direction: Direction | null;
  id: Generated<string>;
  importedAs: Generated<string[]>;
  /**
   * The last day on which its timetable is in force; null while there is none.
   */
  lastDay: Day | null;
  /**
   * Shared with its counterparts: the routes that it was copied from or to.
   */
  lineageId: Generated<string>;
  name: string;
  /**
   * Its runs until this day left at another time, and say nothing of when it comes now.
   */
  retimedAfter: Day | null;
  ridersConfirmed: Generated<boolean>;
  stops: Generated<string[]>;
  takesHomeClassId: string | null;
  timetableId: string;
  vehicleId: string | null;
  weekdayTimes: Generated<JSONColumnType<WeekdayTime[]>>;
}

export interface RunException {
  academyId: Generated<string>;
  /**
   * The van that families were told of. A crew may move to another before telling them.
   */
  announcedVehicleId: string | null;
  cancelled: Generated<boolean>;
  day: Day;
  delayMinutes: Generated<number>;
  routeId: string;
  vehicleId: string | null;
}

export interface Send {
  academyId: Generated<string>;
  createdAt: Instant;
  eventIds: string[];
  localId: string;
  routeId: string;
  skipped: JSONColumnType<Skip[]>;
  studentIds: string[];
  type: NoticeType;
}

export interface Session {
  createdAt: Generated<Instant>;
  id: Generated<string>;
  refreshedAt: Instant | null;
  usedGeneration: Generated<number>;
  userId: string;
}

export interface Sighting {
  academyId: Generated<string>;
  createdAt: Instant;
  createdBy: string;
  createdByName: string;
  localId: string;
  seenAt: Instant;
  studentId: string;
  tripId: string;
}

export interface Stop {
  academyId: Generated<string>;
  cipher: Buffer | null;
  id: Generated<string>;
  iv: Buffer | null;
  keyId: string | null;
  name: string;
}

export interface Student {
  academyId: Generated<string>;
  anonymisedAt: Instant | null;
  deletedAt: Instant | null;
  grade: Generated<string>;
  handoverTo: string[] | null;
  id: Generated<string>;
  name: string;
  nameInitials: string;
  note: Generated<string>;
}

export interface Throttle {
  attempts: number;
  digest: string;
  expiresAt: Instant;
}

export interface Timetable {
  academyId: Generated<string>;
  fromDay: Day | null;
  id: Generated<string>;
  name: Generated<string>;
  toDay: Day | null;
}

export interface Trip {
  academyId: Generated<string>;
  beltsConfirmedAt: Instant | null;
  beltsConfirmedByName: string | null;
  chaperoneId: string;
  chaperoneName: string;
  continuesTripId: string | null;
  day: Day;
  departedAt: Instant | null;
  departedByName: string | null;
  driverName: Generated<string>;
  emptyConfirmedAt: Instant | null;
  emptyConfirmedByName: string | null;
  endedAt: Instant | null;
  id: string;
  lapsed: Generated<boolean>;
  lastPointAt: Instant | null;
  movedByName: string | null;
  plate: Generated<string>;
  pointCount: Generated<number>;
  recorded: boolean;
  routeId: string;
  startedAt: Instant;
  startedBy: string;
  state: Generated<GeneratedAlways<TripState>>;
  vehicleId: string | null;
  vehicleName: Generated<string>;
  void: Generated<boolean>;
}

export interface TripRun {
  academyId: Generated<string>;
  joinedAt: Instant;
  routeId: string;
  routeName: string;
  tripId: string;
}

export interface TripStudent {
  academyId: Generated<string>;
  boardedAt: Instant;
  boardingId: string;
  leftAt: Instant | null;
  routeId: string;
  status: 'aboard' | 'alighted';
  studentId: string;
  tripId: string;
}

export interface UnfinishedRestore {
  loadedAt: Generated<Instant>;
}

export interface Vehicle {
  academyId: Generated<string>;
  createdAt: Generated<Instant>;
  deletedAt: Instant | null;
  driverName: Generated<string>;
  id: Generated<string>;
  importedAs: Generated<string[]>;
  name: string;
  plate: Generated<string>;
  seats: number | null;
}

export interface Visit {
  academyId: Generated<string>;
  id: Generated<string>;
  importedAs: Generated<string[]>;
  importedTime: string | null;
  orderStated: boolean;
  plannedTime: string | null;
  position: number;
  routeId: string;
  stopId: string;
}

export interface WatchdogTurn {
  /**
   * For each academy whose alerts the last sweep could not store: when a sweep last did.
   */
  leftBehind: Generated<Json>;
  sweptAt: Generated<Instant>;
  takenAt: Instant;
}

export interface Withdrawal {
  academyId: Generated<string>;
  createdAt: Instant;
  createdBy: string;
  createdByName: string;
  eventId: string;
  linkStays: Generated<boolean>;
}

export interface DB {
  abandonedBatch: AbandonedBatch;
  academy: Academy;
  acknowledgement: Acknowledgement;
  alert: Alert;
  alertSetting: AlertSetting;
  announcement: Announcement;
  approachLook: ApproachLook;
  approachRequest: ApproachRequest;
  approachTold: ApproachTold;
  appUser: AppUser;
  assignment: Assignment;
  auditEntry: AuditEntry;
  class: Class;
  closureDay: ClosureDay;
  credential: Credential;
  crewMember: CrewMember;
  dayException: DayException;
  departure: Departure;
  event: Event;
  familyPass: FamilyPass;
  familyRequest: FamilyRequest;
  familySignIn: FamilySignIn;
  formerRide: FormerRide;
  guardian: Guardian;
  importChange: ImportChange;
  importLayout: ImportLayout;
  importMemory: ImportMemory;
  incident: Incident;
  keysInUse: KeysInUse;
  linkRevocation: LinkRevocation;
  linkSetting: LinkSetting;
  locationPoint: LocationPoint;
  logEntry: LogEntry;
  message: Message;
  messageTally: MessageTally;
  missedEdit: MissedEdit;
  pushAddress: PushAddress;
  resetCode: ResetCode;
  retentionClock: RetentionClock;
  ride: Ride;
  rosterImport: RosterImport;
  route: Route;
  runException: RunException;
  send: Send;
  session: Session;
  sighting: Sighting;
  stop: Stop;
  student: Student;
  throttle: Throttle;
  timetable: Timetable;
  trip: Trip;
  tripRun: TripRun;
  tripStudent: TripStudent;
  unfinishedRestore: UnfinishedRestore;
  vehicle: Vehicle;
  visit: Visit;
  watchdogTurn: WatchdogTurn;
  withdrawal: Withdrawal;
}

/** Read as ISO 8601 text, the form in which the contract carries it. */
export type Instant = ColumnType<string, Date | string, Date | string>;

/** PostgreSQL calls every column of a view nullable, so each view takes its table's type. */
export interface Tables extends DB {
  standingEvent: Event;
  standingException: DayException;
}
