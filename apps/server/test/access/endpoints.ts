import { randomUUID } from 'node:crypto';
import type { BusyAcademy } from '../busy-academy.ts';

export type Things = Record<keyof BusyAcademy['ids'] | 'day', string>;

/** How a request names something of one academy. */
export interface Aim {
  params?: Record<string, string>;
  query?: Record<string, string>;
  body?: object;
  /** It picks from a list, so a stranger's id gives an empty answer rather than 404. */
  filter?: true;
}

/** Who may call what. The walk fails on any endpoint that is missing here. */
export function endpointsAimedAt(it: Things) {
  const at = (id: string, body?: object): Aim => ({ params: { id }, body });
  const student = { name: '학생', guardians: [{ name: '보호자', phone: '010-0000-1234' }] };
  const lesson = { name: '1부', startTime: '14:00', endTime: '15:00' };
  const record = { query: { quarter: '2027-Q1', vehicleId: it.vehicle } };
  const api = (endpoints: Record<string, Aim | null>) =>
    Object.fromEntries(
      Object.entries(endpoints).map(([name, aim]) => [name.replace(' ', ' /api/v1'), aim]),
    );

  return {
    anyone: {
      'GET /*': null,
      'GET /healthz': null,
      'GET /ride': null,
      'GET /ride/:file': null,
      ...api({
        'GET /openapi.json': null,
        'GET /site': null,
        'POST /auth/signup': null,
        'POST /auth/login': null,
        'POST /auth/refresh': null,
        'POST /auth/password-reset': null,
        'POST /auth/password-reset/confirm': null,
      }),
    },
    link: { 'GET /ride/view': null, 'PUT /ride/absence': null, 'PUT /ride/approach': null },
    operator: { 'GET /metrics': null },
    user: api({
      'POST /auth/logout': null,
      'GET /me': null,
      'PUT /me': null,
      'PUT /me/location-consent': null,
      'PUT /me/password': null,
      'POST /me/deletion': null,
      'GET /me/personal-data': null,
    }),
    staff: api({
      'GET /academy': null,
      'GET /alerts': null,
      'POST /alerts/:id/acknowledgement': at(it.alert),
      'GET /drills/open': null,
      'POST /drills/open/acknowledgement': null,
      'GET /boards': null,
      'GET /live': null,
      'GET /me/substitutions': null,
      'PUT /log-batches/:id': at(randomUUID(), {
        entries: [
          { localId: randomUUID(), ageMs: 0, deed: { kind: 'departure', routeId: it.route } },
        ],
      }),
      'POST /log-batches/:id/abandonment': null,
      'POST /monitoring': null,
      'GET /plan': null,
      'GET /push/key': null,
      'PUT /me/push-address': null,
      'GET /runs': null,
      'GET /routes': null,
      'GET /routes/:id/board': at(it.route),
      'GET /routes/:id/watch': at(it.route),
      'POST /routes/:id/carried-children': at(it.route, { name: '우리3' }),
      'GET /routes/:id/students': at(it.route),
      'GET /students': null,
      'GET /students/:id': at(it.student),
      'POST /exceptions': { body: { kind: 'no_show', studentId: it.student, routeId: it.route } },
      'DELETE /exceptions/:id': at(it.exception),
      'GET /notices': { query: { routeId: it.route } },
      'POST /sends': {
        body: {
          localId: randomUUID(),
          routeId: it.route,
          studentIds: [it.student],
          type: 'arrival',
        },
      },
      'GET /sends/:id': at(it.send),
      'POST /events/:id/withdrawal': at(it.event),
      'POST /trips': { body: { localId: randomUUID(), routeId: it.route } },
      'POST /trips/:id/van-change': at(it.trip, { localId: randomUUID(), vehicleId: it.vehicle }),
      'POST /trips/:id/closure': at(it.trip, { children: [] }),
      'POST /trips/:id/points': at(it.trip, { sentAt: '2027-03-08T06:00:00Z', points: [] }),
      'POST /trips/:id/sightings': at(it.trip, { localId: randomUUID() }),
      'PUT /trips/:id/belts-check': at(it.trip),
      'PUT /trips/:id/empty-van-check': at(it.trip),
    }),
    admin: api({
      'PATCH /academy': null,
      'GET /academy/alert-times': null,
      'PUT /academy/alert-times': null,
      'POST /academy/closure-days': null,
      'DELETE /academy/closure-days': null,
      'GET /academy/holidays': null,
      'GET /academy/link-settings': null,
      'PUT /academy/link-settings': null,
      'GET /academy/setup': null,
      'GET /access-log': null,
      'GET /alerts/watchdog': null,
      'GET /academy/ladder': null,
      'PUT /academy/ladder': null,
      'POST /drills': null,
      'GET /drills/latest': null,
      'GET /trips/:id/incidents': at(it.trip),
      'PUT /classes/:id': at(it.class, lesson),
      'DELETE /classes/:id': at(it.class),
      'GET /exceptions': null,
      'PUT /guardians/link-consent': { body: { guardianIds: [it.guardian], granted: false } },
      'GET /missed-edits': null,
      'POST /missed-edits/dismissal': null,
      'GET /imports': null,
      'POST /imports/:id/undo': at(it.import),
      'GET /notices/counts': null,
      'GET /notices/export': null,
      'GET /notices/gateway': null,
      'GET /notices/log': { query: { studentId: it.student }, filter: true },
      'POST /notices/:id/resend': at(it.notice),
      'GET /plan/sheets': { query: { vehicleId: it.vehicle } },
      'GET /plan/week': null,
      'POST /routes': { body: { name: '노선', chaperoneIds: [it.user] } },
      'PATCH /routes/:id': at(it.route, { name: '노선' }),
      'DELETE /routes/:id': at(it.route),
      'GET /routes/:id/habits': at(it.route),
      'POST /routes/:id/substitutes': at(it.route, { userId: it.user, day: it.day }),
      'DELETE /routes/:id/substitutes/:userId/:day': {
        params: { id: it.route, userId: it.user, day: it.day },
      },
      'POST /routes/:id/transfers': at(it.route, { studentIds: [it.student], toRouteId: it.route }),
      'GET /safety-records': null,
      'GET /safety-record': record,
      'GET /safety-record/export': record,
      'GET /safety-record/page': record,
      'GET /sightings/repeated': null,
      'GET /staff': null,
      'POST /staff': null,
      'DELETE /staff/:id': at(it.user),
      'PUT /staff/:id/role': at(it.user, { role: 'admin' }),
      'DELETE /staff/:id/sessions': at(it.user),
      'GET /stops': null,
      'POST /stops': null,
      'PATCH /stops/:id': at(it.stop, { pin: { lat: 37.5, lng: 127 } }),
      'POST /students': { body: { ...student, rides: [{ routeId: it.route }] } },
      'POST /students/absences': {
        body: { studentIds: [it.student], fromDay: it.day, toDay: it.day },
      },
      'GET /students/deleted': null,
      'POST /students/deletion': { body: { studentIds: [it.student] } },
      'GET /students/export': null,
      'POST /students/import': null,
      'GET /students/template': null,
      'PUT /students/:id': at(it.student, student),
      'DELETE /students/:id': at(it.student),
      'POST /students/:id/class-change': at(it.student, { day: it.day, classId: randomUUID() }),
      'GET /students/:id/class-options': at(it.student),
      'POST /students/:id/restoration': at(it.student),
      'DELETE /students/:id/links': at(it.student),
      'GET /students/:id/personal-data': at(it.student),
      'DELETE /students/:id/personal-data': at(it.student),
      'GET /substitutes': null,
      'POST /substitutes': { body: { absentId: it.user, userId: it.user, day: it.day } },
      'DELETE /substitutes/:userId/:day': { params: { userId: it.user, day: it.day } },
      'GET /timetables': null,
      'POST /timetables': { body: { name: '방학', fromDay: it.day, copyOf: it.timetable } },
      'PATCH /timetables/:id': at(it.timetable, { name: '1학기' }),
      'DELETE /timetables/:id': at(it.timetable),
      'POST /timetables/:id/classes': at(it.timetable, lesson),
      'GET /today': null,
      'GET /today/students/:id': at(it.student),
      'GET /today/vans': null,
      'GET /trips': null,
      'GET /trips/export': null,
      'GET /trips/:id': at(it.trip),
      'POST /vehicles': null,
      'PUT /vehicles/:id': at(it.vehicle, { name: '2호차' }),
      'DELETE /vehicles/:id': at(it.vehicle),
    }),
  };
}
