import { deleteRoute } from '@pickup/core/contract/routes';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change } from '@/api/queries';
import { useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { SubstituteSheet, type SubstituteSheetProps } from './substitute-sheet';
import { routesText } from './text';

export function RouteMenu({
  riders,
  ...props
}: SubstituteSheetProps & { riders: number }): ReactNode {
  const { route, onClose } = props;
  const t = useText(routesText);
  const [chosen, setChosen] = useState<'substitute' | 'delete'>();

  function openBoard(): void {
    onClose();
    router.push(`/board/${route.id}`);
  }

  if (chosen === 'substitute') return <SubstituteSheet {...props} />;
  if (chosen === 'delete') {
    return (
      <ConfirmSheet
        danger
        title={`${route.name} · ${t.delete}`}
        message={t.deleteAdvice(riders)}
        confirmLabel={t.delete}
        onConfirm={() => change(deleteRoute, { params: { id: route.id } })}
        onClose={onClose}
      />
    );
  }
  return (
    <Sheet title={route.name} onClose={onClose}>
      <View>
        <Row icon="van" title={t.openBoard} onPress={openBoard} />
        <Row icon="swap" title={t.substitute} onPress={() => setChosen('substitute')} />
        <Row icon="trash" title={t.delete} onPress={() => setChosen('delete')} />
      </View>
    </Sheet>
  );
}
