import { defineText } from '@/text';

export const locationText = defineText({
  ko: {
    consent: {
      question: '운행 중 위치를 기록할까요?',
      what: {
        title: '운행 중에만, 30초마다',
        detail:
          '운행 경로를 남기기 위해 이 기기의 위치를 수집합니다. 화면이 꺼져 있거나 앱을 쓰지 않을 때도 수집하며, 길어도 4시간 뒤에는 멈춥니다.',
      },
      live: {
        title: '누가 보고 있을 때는 1초마다',
        detail:
          '보호자나 관리자가 지도를 보는 동안에는 현재 위치를 1~5초마다 보냅니다. 이 위치는 저장하지 않습니다. 그동안 배터리를 더 쓰고, 데이터는 한 시간에 5MB쯤 듭니다.',
      },
      who: {
        title: '학원 관리자와 보호자가 봅니다',
        detail:
          '보호자는 차가 자녀를 태우러 올 때와 자녀가 타고 있을 때, 각각 최대 90분까지 현재 위치만 봅니다.',
      },
      howLong: {
        title: '암호화하여 보관합니다',
        detail: '보관 기간(기본 90일)이 지나면 파기합니다.',
      },
      choice:
        '동의하지 않아도 알림은 보낼 수 있습니다. 설정에서 언제든 일시 중지하거나 철회할 수 있습니다.',
      agree: '동의합니다',
      decline: '동의하지 않습니다',
      renewal: {
        offer: '차량 위치를 실시간으로 보여 줄 수 있습니다',
        question: '위치를 실시간으로 보낼까요?',
        decline: '30초마다만 보내기',
      },
    },
    blocked: {
      title: '위치 권한이 필요합니다',
      notDone: {
        boarding: '승차 알림을 보내지 않았습니다.',
        departure: '운행을 시작하지 않았습니다.',
      },
      onPhone: '휴대폰 설정에서 위치 권한을 허용한 뒤 다시 눌러 주세요.',
      inBrowser: '브라우저의 사이트 설정에서 위치를 허용한 뒤 다시 눌러 주세요.',
      withoutConsent:
        '위치 기록 동의를 철회하면 권한 없이 계속할 수 있습니다. 운행 경로는 남지 않습니다.',
      withdraw: '동의 철회하고 계속하기',
    },
    obstacles: {
      foreground: {
        title: '위치 권한이 없어 기록하지 못합니다',
        remedy: '위치 권한을 허용해 주세요.',
      },
      switchedOff: {
        title: '휴대폰의 위치가 꺼져 있습니다',
        remedy: '위치를 켜면 다시 기록합니다.',
      },
      approximate: { title: '대략적인 위치만 기록됩니다', remedy: '‘정확한 위치’를 켜 주세요.' },
      background: {
        title: '앱을 닫으면 기록이 멈춥니다',
        remedy: '위치 권한을 ‘항상 허용’으로 바꿔 주세요.',
      },
      battery: {
        title: '위치 기록이 끊긴 적이 있습니다',
        remedy:
          '절전 기능이 기록을 멈출 수 있습니다. 휴대폰 설정에서 이 앱의 배터리 사용을 ‘제한 없음’으로 바꿔 주세요.',
      },
    },
    settings: {
      title: '위치',
      recording: '운행 경로 기록',
      live: '실시간 위치',
      liveOn: '켜짐',
      liveOff: '꺼짐',
      changeLive: '실시간 위치 바꾸기',
      foreground: '위치 권한',
      background: '백그라운드 위치',
      agreed: '동의함',
      notAgreed: '동의 안 함',
      paused: '일시 중지됨',
      allowed: '허용됨',
      notAllowed: '허용 안 됨',
      pause: '일시 중지',
      review: '내용 보고 동의하기',
      withdraw: '동의 철회',
      confirmWithdrawal: '철회하기',
      withdrawQuestion: '위치 기록 동의를 철회할까요?',
      withdrawEffect: '지금부터 위치를 기록하지 않습니다. 알림은 계속 보낼 수 있습니다.',
    },
    allow: '허용하기',
    openSettings: '설정 열기',
    switchOnIphone: '설정 › 개인정보 보호 및 보안 › 위치 서비스를 켜면 다시 기록합니다.',
    paused: '위치 기록을 일시 중지했습니다',
    resume: '다시 기록',
    stoppedAfterFourHours: '4시간이 지나 위치 기록을 멈췄습니다',
    notRecorded: '위치 기록 안 함',
    noFixYet: '위치 찾는 중',
    fixSecondsAgo: (seconds: number) => `위치 ${seconds}초 전`,
    fixMinutesAgo: (minutes: number) => `위치 ${minutes}분 전`,
  },
  en: {
    consent: {
      question: 'Record your location during trips?',
      what: {
        title: 'Only during a trip, every 30 seconds',
        detail:
          'This device’s location is collected to record the van’s path, even when the screen is off or the app is not in use. It stops after four hours at most.',
      },
      live: {
        title: 'Every second while someone is watching',
        detail:
          'While a guardian or an administrator has the map open, your position is sent every 1 to 5 seconds. Those positions are not stored. This uses more battery, and about 5 MB of data an hour.',
      },
      who: {
        title: 'Administrators and guardians see it',
        detail:
          'A guardian sees only the latest position, while the van is coming for their child and while the child is aboard, each for 90 minutes at most.',
      },
      howLong: {
        title: 'It is stored encrypted',
        detail: 'It is destroyed after the retention period, 90 days by default.',
      },
      choice:
        'You can send notices without agreeing. You can pause or withdraw in Settings at any time.',
      agree: 'I agree',
      decline: 'I do not agree',
      renewal: {
        offer: 'The van can be shown live',
        question: 'Send your position live?',
        decline: 'Only every 30 seconds',
      },
    },
    blocked: {
      title: 'Location permission needed',
      notDone: {
        boarding: 'The boarding notice was not sent.',
        departure: 'The trip was not started.',
      },
      onPhone: 'Allow location in the phone’s settings, then try again.',
      inBrowser: 'Allow location in the browser’s site settings, then try again.',
      withoutConsent:
        'If you withdraw your consent to recording, no permission is needed and no path is kept.',
      withdraw: 'Withdraw consent and go on',
    },
    obstacles: {
      foreground: {
        title: 'No recording without location permission',
        remedy: 'Allow this app to use your location.',
      },
      switchedOff: {
        title: 'The phone’s location is off',
        remedy: 'Switch it on to go on recording.',
      },
      approximate: {
        title: 'Only an approximate path is recorded',
        remedy: 'Turn on Precise location.',
      },
      background: {
        title: 'Recording pauses when the app is closed',
        remedy: 'Allow location all the time.',
      },
      battery: {
        title: 'The recording has had gaps',
        remedy:
          'Battery saving can stop a recording. In the phone’s settings, set this app’s battery use to Unrestricted.',
      },
    },
    settings: {
      title: 'Location',
      recording: 'Trip recording',
      live: 'Live position',
      liveOn: 'On',
      liveOff: 'Off',
      changeLive: 'Change live position',
      foreground: 'Location permission',
      background: 'Background location',
      agreed: 'Agreed',
      notAgreed: 'Not agreed',
      paused: 'Paused',
      allowed: 'Allowed',
      notAllowed: 'Not allowed',
      pause: 'Pause',
      review: 'Read and agree',
      withdraw: 'Withdraw consent',
      confirmWithdrawal: 'Withdraw',
      withdrawQuestion: 'Withdraw your consent?',
      withdrawEffect: 'Your location is no longer recorded. You can still send notices.',
    },
    allow: 'Allow',
    openSettings: 'Open settings',
    switchOnIphone:
      'To go on recording, turn on Settings › Privacy & Security › Location Services.',
    paused: 'Recording is paused',
    resume: 'Resume',
    stoppedAfterFourHours: 'Recording stopped after four hours',
    notRecorded: 'Not recorded',
    noFixYet: 'Waiting for a position',
    fixSecondsAgo: (seconds) => `Position ${seconds} s ago`,
    fixMinutesAgo: (minutes) => `Position ${minutes} min ago`,
  },
});
