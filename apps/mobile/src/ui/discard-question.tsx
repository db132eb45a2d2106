import { usePreventRemove } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { commonText, useText } from '@/text';
import { ConfirmSheet } from './confirm-sheet';

interface DiscardQuestionProps {
  onDiscard: () => void;
  onClose: () => void;
}

export function DiscardQuestion({ onDiscard, onClose }: DiscardQuestionProps): ReactNode {
  const t = useText(commonText);
  return (
    <ConfirmSheet
      danger
      title={t.discardQuestion}
      confirmLabel={t.discard}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}

/** For a form that is a whole screen: going back or reloading asks while it holds typed text. */
export function LeavingGuard({ typed }: { typed: boolean }): ReactNode {
  const [leaving, setLeaving] = useState<{ repeat: () => void }>();
  usePreventRemove(typed, setLeaving);
  if (!leaving) return null;
  return <DiscardQuestion onDiscard={leaving.repeat} onClose={() => setLeaving(undefined)} />;
}
