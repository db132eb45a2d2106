import { setStaffRole, signOutStaff, unlinkStaff } from '@pickup/core/contract/staff';
import type { User } from '@pickup/core/contract/user';
import { formatMobile } from '@pickup/core/phone';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change } from '@/api/queries';
import { useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import type { IconName } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { staffText } from './text';

interface Action {
  label: string;
  effect: string;
  icon: IconName;
  danger?: boolean;
  run: () => Promise<unknown>;
}

export function MemberSheet({ member, onClose }: { member: User; onClose: () => void }): ReactNode {
  const t = useText(staffText);
  const [chosen, choose] = useState<Action>();
  const params = { id: member.id };
  const role = member.role === 'admin' ? 'chaperone' : 'admin';
  const actions: Action[] = [
    {
      ...(role === 'admin' ? t.promote : t.demote),
      icon: 'shield',
      run: () => change(setStaffRole, { params, body: { role } }),
    },
    { ...t.signOut, icon: 'logout', run: () => change(signOutStaff, { params }) },
    { ...t.unlink, icon: 'close', danger: true, run: () => change(unlinkStaff, { params }) },
  ];

  if (chosen) {
    return (
      <ConfirmSheet
        title={member.name}
        message={chosen.effect}
        confirmLabel={chosen.label}
        danger={chosen.danger}
        onConfirm={chosen.run}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={member.name} onClose={onClose}>
      <Text color="inkSoft" selectable>
        {`${t.roles[member.role]} · ${formatMobile(member.phone)}\n${member.email}`}
      </Text>
      <View>
        {actions.map((action) => (
          <Row
            key={action.label}
            icon={action.icon}
            title={action.label}
            onPress={() => choose(action)}
          />
        ))}
      </View>
    </Sheet>
  );
}
