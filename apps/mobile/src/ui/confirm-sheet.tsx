import type { ReactNode } from 'react';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { ErrorBanner } from './banner';
import { Button } from './button';
import { Sheet, type SheetProps } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer'> {
  message?: string;
  confirmLabel: string;
  danger?: boolean;
  /** The sheet closes once this has succeeded, and shows the error if it fails. */
  onConfirm: () => unknown;
  /** What follows once it has succeeded and closed, such as opening another sheet. */
  onDone?: () => void;
}

export function ConfirmSheet(props: ConfirmSheetProps): ReactNode {
  const { title, message, confirmLabel, danger, onConfirm, onClose, children } = props;
  const t = useText(commonText);
  const confirm = useMutation({
    mutationFn: () => Promise.resolve(onConfirm()),
    onSuccess() {
      onClose();
      props.onDone?.();
    },
  });
  const buttons = (
    <>
      <Button
        kind={danger ? 'danger' : 'primary'}
        label={confirmLabel}
        busy={confirm.isPending}
        onPress={confirm.mutate}
      />
      <Button kind="plain" label={t.cancel} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={buttons}>
      {message !== undefined && <Text>{message}</Text>}
      {children}
      <ErrorBanner error={confirm.error} />
    </Sheet>
  );
}
