import { formatMobile, nationalDigits } from '@pickup/core/phone';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { copyText } from '@/platform/clipboard';
import { defineText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const text = defineText({
  ko: {
    title: (name: string) => `${name} 보호자에게 전화`,
    guardian: '보호자',
    cannotDial: '전화 앱을 열지 못했습니다. 번호를 복사해서 걸어 주세요.',
    copy: '번호 복사',
    copied: '복사했습니다',
  },
  en: {
    title: (name) => `Call ${name}’s guardian`,
    guardian: 'Guardian',
    cannotDial: 'The dialler did not open. Copy the number to call it.',
    copy: 'Copy number',
    copied: 'Copied',
  },
});

interface CallSheetProps {
  student: { name: string; guardians: readonly { name: string; phone: string }[] };
  /** For a call to someone other than a guardian. */
  title?: string;
  onClose: () => void;
  /** Why a call is needed. */
  children?: ReactNode;
}

function NumberToCopy({ phone }: { phone: string }): ReactNode {
  const t = useText(text);
  const [copied, setCopied] = useState(false);
  return (
    <Column gap={8}>
      <Banner title={t.cannotDial} />
      <Text selectable variant="title" style={{ textAlign: 'center' }}>
        {formatMobile(phone)}
      </Text>
      <Button
        icon={copied ? 'check' : 'copy'}
        label={copied ? t.copied : t.copy}
        onPress={() => copyText(formatMobile(phone)).then(setCopied)}
      />
    </Column>
  );
}

export function CallSheet({ student, title, onClose, children }: CallSheetProps): ReactNode {
  const t = useText(text);
  const [undialled, setUndialled] = useState<string>();
  // `canOpenURL` says no on phones that can dial, so the attempt itself is the test.
  const dial = (phone: string): Promise<void> =>
    Linking.openURL(`tel:${nationalDigits(phone)}`).catch(() => setUndialled(phone));
  return (
    <Sheet title={title ?? t.title(student.name)} onClose={onClose}>
      {children}
      {undialled && <NumberToCopy key={undialled} phone={undialled} />}
      <Column gap={8}>
        {student.guardians.map(({ name, phone }, index) => (
          <Button
            key={phone}
            large
            icon="phone"
            kind={index === 0 ? 'primary' : 'secondary'}
            label={`${name || t.guardian} ${formatMobile(phone)}`}
            testID={`dial-${index}`}
            onPress={() => dial(phone)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
