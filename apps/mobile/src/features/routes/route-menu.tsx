import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useText } from '@/text';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { useDayInView } from '@/ui/use-day-in-view';
import { DeleteSheet } from './delete-sheet';
import { StopsSheet } from './stops/stops-sheet';
import { stopsText } from './stops/text';
import { SubstituteSheet, type SubstituteSheetProps } from './substitute-sheet';
import { routesText } from './text';

export function RouteMenu({
  riders,
  ...props
}: SubstituteSheetProps & { riders: number }): ReactNode {
  const { route, onClose } = props;
  const t = useText(routesText);
  const stops = useText(stopsText);
  const { day, today } = useDayInView();
  const [chosen, setChosen] = useState<'stops' | 'substitute' | 'delete'>();

  function openBoard(): void {
    onClose();
    router.push(`/board/${route.id}`);
  }

  if (chosen === 'substitute') return <SubstituteSheet {...props} />;
  if (chosen === 'stops') return <StopsSheet routeId={route.id} onClose={onClose} />;
  if (chosen === 'delete')
    return <DeleteSheet routes={[route]} riders={riders} onClose={onClose} />;
  return (
    <Sheet title={route.name} onClose={onClose}>
      <View>
        {day === today && <Row icon="van" title={t.openBoard} onPress={openBoard} />}
        <Row icon="pin" title={stops.title} onPress={() => setChosen('stops')} />
        <Row icon="swap" title={t.substitute} onPress={() => setChosen('substitute')} />
        <Row icon="trash" title={t.delete} onPress={() => setChosen('delete')} />
      </View>
    </Sheet>
  );
}
