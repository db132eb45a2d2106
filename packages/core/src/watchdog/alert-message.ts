import type { AlertKind } from '../contract/alerts.ts';
import { seoulTime } from '../seoul-time.ts';
import type { Cause } from './causes.ts';

const SENTENCES: Record<AlertKind, (children: string, since: string) => string> = {
  left_at_academy: (children, since) =>
    `${since} 학원 도착 후에도 ${children} 학생이 탑승 중입니다.`,
  standing_still: (children, since) =>
    `${children} 학생이 탑승한 차량이 ${since}부터 멈춰 있습니다.`,
  no_tap: (children, since) =>
    `${children} 학생이 탑승 중인데 ${since}부터 승하차 기록이 없습니다.`,
  two_vans: (children) => `${children} 학생이 두 차량에 탑승 중으로 기록되어 있습니다.`,
  empty_check_missing: (_, since) => `${since} 운행 종료 후 빈 차 확인 기록이 없습니다.`,
};

/** The variables of a message to staff. One name stands for all, so that it stays short. */
export function alertWording(
  { kind, since }: Pick<Cause, 'kind' | 'since'>,
  [first = '', ...others]: readonly string[],
): { student: string; alert: string } {
  const student = others.length > 0 ? `${first} 외 ${others.length}명` : first;
  return { student, alert: SENTENCES[kind](student, seoulTime(since)) };
}
