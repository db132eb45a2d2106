import type { Trip } from '@pickup/core/contract/trips';
import { seoulTime } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { commonText, useText } from '@/text';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { sheetText } from './text';

interface TripMenuProps {
  trip: Trip | null;
  onCloseTrip: () => void;
  onClose: () => void;
}

export function TripMenu({ trip, onCloseTrip, onClose }: TripMenuProps): ReactNode {
  const t = useText(sheetText);
  const common = useText(commonText);
  const when = (confirmedAt: string | null): string =>
    confirmedAt ? seoulTime(confirmedAt) : t.unconfirmed;
  return (
    <Sheet title={t.tripMenu} onClose={onClose}>
      <View>
        {trip && (
          <Row icon="belt" color="inkSoft" title={t.belts} detail={when(trip.beltsConfirmedAt)} />
        )}
        {trip?.state === 'ended' && (
          <Row
            icon="shield"
            color="inkSoft"
            title={t.emptyVan}
            detail={when(trip.emptyConfirmedAt)}
          />
        )}
        {trip?.state === 'active' && (
          <Row icon="van" title={t.closeTrip} detail={t.closeTripHint} onPress={onCloseTrip} />
        )}
        <Row
          icon="settings"
          title={common.settings}
          onPress={() => {
            onClose();
            router.push('/settings');
          }}
        />
      </View>
    </Sheet>
  );
}
