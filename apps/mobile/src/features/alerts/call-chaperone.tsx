import type { Alert } from '@pickup/core/contract/alerts';
import { useState, type ReactNode } from 'react';
import { CallSheet } from '@/features/calls';
import { useText } from '@/text';
import { Button } from '@/ui/button';
import { alarmText } from './alarm/text';

export function CallChaperone({ chaperoneName: name, chaperonePhone: phone }: Alert): ReactNode {
  const title = useText(alarmText).call(name);
  const [calling, setCalling] = useState(false);
  if (!phone) return null;
  return (
    <>
      <Button kind="primary" icon="phone" label={title} onPress={() => setCalling(true)} />
      {calling && (
        <CallSheet
          title={title}
          student={{ name, guardians: [{ name, phone }] }}
          onClose={() => setCalling(false)}
        />
      )}
    </>
  );
}
