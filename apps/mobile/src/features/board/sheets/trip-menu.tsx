import { seoulTime } from '@pickup/core/seoul-time';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { announcementText } from '@/features/announcements';
import { useStartGate } from '@/features/location';
import { useMutation } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { boardText } from '../text';
import { useCrewActions } from '../use-crew-actions';
import { useFollowingRun } from '../use-following-run';
import type { RunView } from '../use-run-view';
import type { OpenSheet } from './open-sheet';
import { sheetText } from './text';

interface TripMenuProps {
  view: RunView;
  onOpen: (sheet: OpenSheet) => void;
  onClose: () => void;
}

export function TripMenu({ view: { board, leftOpen }, onOpen, onClose }: TripMenuProps): ReactNode {
  const t = useText(sheetText);
  const { carry, depart } = useText(boardText);
  const { announce, announceHint } = useText(announcementText);
  const common = useText(commonText);
  const { trip } = board;
  const onTrip = trip?.state === 'active';
  const gate = useStartGate('departure');
  const crew = useCrewActions(board.route.id);
  const departure = useMutation({ mutationFn: crew.depart, onSuccess: onClose });
  const following = useFollowingRun(board);
  const when = (confirmedAt: string | null): string =>
    confirmedAt ? seoulTime(confirmedAt) : t.unconfirmed;
  const leaveFor = (go: () => void) => () => {
    onClose();
    go();
  };

  return (
    <Sheet title={t.tripMenu} onClose={onClose}>
      <ErrorBanner error={departure.error} />
      <View>
        {!onTrip && (
          <Row
            icon="van"
            title={depart}
            detail={t.departHint}
            onPress={departure.isPending ? undefined : () => gate.pass(() => departure.mutate())}
          />
        )}
        <Row icon="plus" title={carry} onPress={() => onOpen({ kind: 'carry', name: '' })} />
        <Row
          icon="message"
          title={announce}
          detail={announceHint}
          onPress={() => onOpen({ kind: 'announce' })}
        />
        {following && (
          <Row icon="forward" title={following.label} onPress={leaveFor(following.onPress)} />
        )}
        {onTrip && !leftOpen && (
          <Row
            icon="swap"
            title={t.changeVan}
            detail={t.changeVanHint}
            onPress={() => onOpen({ kind: 'changeVan' })}
          />
        )}
        {onTrip && (
          <Row
            icon="van"
            title={t.closeTrip}
            detail={t.closeTripHint}
            onPress={() => onOpen({ kind: 'closeTrip' })}
          />
        )}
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
        <Row
          icon="settings"
          title={common.settings}
          onPress={leaveFor(() => router.push('/settings'))}
        />
      </View>
      {gate.sheets}
    </Sheet>
  );
}
