import { getAcademy, type Vehicle } from '@pickup/core/contract/academy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { useAnswer } from '@/api/queries';
import { copies } from '@/offline';
import { useText } from '@/text';
import { Banner } from '@/ui/banner';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Empty, Loaded } from '@/ui/states';
import { useCrewActions } from '../use-crew-actions';
import type { RunView } from '../use-run-view';
import { sheetText } from './text';

interface ChangeVanSheetProps {
  view: RunView;
  onClose: () => void;
}

/** Moves every child in the van, whichever run they are on. */
export function ChangeVanSheet({
  view: { board, heads },
  onClose,
}: ChangeVanSheetProps): ReactNode {
  const t = useText(sheetText);
  const crew = useCrewActions(board.route.id);
  const academy = useAnswer(getAcademy);
  const kept = useStore(copies).vehicles?.answer;
  const vehicles = academy.data?.vehicles ?? kept;
  const [chosen, setChosen] = useState<Vehicle>();

  async function moveTo({ id }: Vehicle): Promise<void> {
    for (const trip of board.van.activeTrips) await crew.changeVan(trip.id, id);
  }

  if (chosen) {
    return (
      <ConfirmSheet
        title={t.moveQuestion(heads, chosen.name)}
        message={t.moveEffect}
        confirmLabel={t.moveConfirm}
        onConfirm={() => moveTo(chosen)}
        onClose={onClose}
      >
        {chosen.seats !== null && chosen.seats < heads && (
          <Banner tone="danger" title={t.tooFewSeats(chosen.seats)} />
        )}
      </ConfirmSheet>
    );
  }
  const others = vehicles?.filter(({ id }) => id !== board.trip?.vehicleId) ?? [];
  return (
    <Sheet title={t.changeVan} onClose={onClose}>
      <Loaded query={{ data: vehicles, error: academy.error, refetch: academy.refetch }}>
        {() => (
          <View>
            {others.length === 0 && (
              <Empty icon="van" title={t.noOtherVan} message={t.noOtherVanAdvice} />
            )}
            {others.map((vehicle) => (
              <Row
                key={vehicle.id}
                icon="van"
                title={vehicle.name}
                detail={[vehicle.plate, vehicle.driverName].filter(Boolean).join(' · ')}
                onPress={() => setChosen(vehicle)}
              />
            ))}
          </View>
        )}
      </Loaded>
    </Sheet>
  );
}
