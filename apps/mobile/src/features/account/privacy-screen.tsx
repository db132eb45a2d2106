import { getSite, type Site } from '@pickup/core/contract/site';
import type { ReactNode } from 'react';
import { useAnswer } from '@/api/queries';
import { firstScreenOf, useSession } from '@/session';
import { defineText, useText } from '@/text';
import { Section } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { OperatorSection } from './operator-section';
import { accountText } from './text';

/** Paragraphs by heading. The periods are this server's own settings. */
const notice = defineText<(days: Site['retentionDays']) => Record<string, string[]>>({
  ko: (days) => ({
    '수집하는 정보': [
      '직원: 로그인과 안전 경보를 위한 이름, 휴대폰 번호, 이메일. 비밀번호는 누구도 읽을 수 없는 형태로만 보관합니다.',
      '학생과 보호자: 승하차 알림을 위해 학원이 입력한 이름, 학년, 승하차 장소, 보호자 연락처와 승하차 기록.',
    ],
    위치정보: [
      '동의한 직원이 시작한 운행 중에만, 화면이 꺼져 있어도 그 휴대폰의 위치를 30초마다 기록하고 암호화해 보관합니다. 실시간 위치에도 동의했다면 누가 지도를 보는 동안 현재 위치를 1~5초마다 전달하며, 이 위치는 저장하지 않습니다.',
      '학원 관리자는 경로를 볼 수 있습니다. 보호자는 차가 자녀를 태우러 오거나 자녀가 타고 있는 동안 차량의 현재 위치만 봅니다. 누가 보았는지는 기록에 남습니다.',
    ],
    '정보를 받는 곳': [
      '알림 내용과 받는 번호는 메시지 발송 업체를 거쳐 카카오 또는 통신사에, 이메일 주소는 비밀번호 재설정 때 메일 서버에 전달됩니다. 알림을 켜면 기기의 푸시 주소와 이름이 없는 알림 문구가 국외의 푸시 서비스(Expo, Apple, Google 또는 브라우저 제조사)에 전달됩니다. 배경 지도는 이 서버가 대신 받아 오므로, 지도 업체는 요청된 지역만 알고 누가 보는지는 알 수 없습니다.',
      '광고나 외부 분석에는 쓰지 않으며, 다른 학원은 볼 수 없습니다.',
    ],
    '보관 기간': [
      `운행 경로는 ${days.paths}일 뒤에 파기합니다. 삭제한 학생과 보호자의 정보는 ${days.deletedStudents}일 뒤에 익명 처리합니다.`,
      '계정은 삭제하는 즉시 지워집니다. 운행 기록과 접근 기록에 적힌 직원 이름은 학원에 남습니다.',
    ],
    '내 권리': [
      '설정에서 언제든 위치정보 동의를 철회하고, 내 정보를 고치거나 내려받고, 계정을 삭제할 수 있습니다. 동의하지 않아도 알림은 보낼 수 있습니다.',
      '학생 정보의 열람과 삭제는 학원에 요청해 주세요.',
    ],
  }),
  en: (days) => ({
    'What is collected': [
      'Staff: name, mobile number and email, for signing in and for safety alerts. A password is kept only in a form that nobody can read.',
      'Students and guardians: the names, grade, stops and guardians’ numbers that the academy enters in order to send notices, and each boarding and alighting.',
    ],
    Location: [
      'During a trip started by someone who has consented, and at no other time, their phone’s position is recorded every 30 seconds, even with the screen off. It is stored encrypted. If they have also agreed to live positions, one is passed on every 1 to 5 seconds while someone has the map open, and is not stored.',
      'The academy’s administrators can see the path. A guardian sees only where the van is now, while it is coming for their child or their child is aboard. Who looked is logged.',
    ],
    'Who receives it': [
      'A notice and its number pass through a messaging gateway to Kakao or a carrier. Your email address goes to a mail server when you reset your password. With notifications on, the device’s push address and words that name nobody go to a push service abroad: Expo, Apple, Google or the browser’s maker. This server fetches the map, so its provider learns which areas were asked for, and not by whom.',
      'Nothing is used for advertising or outside analytics, and no other academy sees it.',
    ],
    'How long it is kept': [
      `Paths are destroyed after ${days.paths} days. Deleted students and their guardians are anonymised after ${days.deletedStudents} days.`,
      'An account is erased as soon as you delete it. Staff names stay in the academy’s trip records and access log.',
    ],
    'Your rights': [
      'In Settings you can withdraw location consent, correct or download your data, and delete your account. You can send notices without consenting.',
      'To see or erase a student’s data, ask the academy.',
    ],
  }),
});

export function PrivacyScreen(): ReactNode {
  const t = useText(accountText);
  const noticeFor = useText(notice);
  const site = useAnswer(getSite);
  return (
    <Screen title={t.privacy} back={firstScreenOf(useSession().session?.user)}>
      <Loaded query={site}>
        {({ retentionDays }) =>
          Object.entries(noticeFor(retentionDays)).map(([title, paragraphs]) => (
            <Section key={title} title={title}>
              {paragraphs.map((words) => (
                <Text key={words}>{words}</Text>
              ))}
            </Section>
          ))
        }
      </Loaded>
      <OperatorSection />
    </Screen>
  );
}
