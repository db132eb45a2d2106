import type { Board } from '@pickup/core/contract/board';
import { confirmBelts, confirmEmptyVan } from '@pickup/core/contract/safety';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useCall } from '@/api/queries';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { isAwaited } from '../model/lay-out';
import { boardText } from '../text';

interface NextActionProps {
  board: Board;
  ticks: number;
  heads: number;
  onBoard: () => void;
  onClearTicks: () => void;
  onAllArrived: () => void;
}

/** The foot of the board: the one or two things to do next, under the thumb. */
export function NextAction({ board, ticks, heads, ...on }: NextActionProps): ReactNode {
  const t = useText(boardText);
  const belts = useCall(confirmBelts);
  const emptyVan = useCall(confirmEmptyVan);
  const { trip, route } = board;

  if (ticks > 0) {
    return (
      <View style={[styles.foot, styles.pair]}>
        <IconButton
          large
          kind="secondary"
          icon="close"
          label={t.clearTicks}
          onPress={on.onClearTicks}
        />
        <Button
          large
          kind="primary"
          label={t.sendBoarding(ticks)}
          testID="send-boarding"
          style={styles.share}
          onPress={on.onBoard}
        />
      </View>
    );
  }
  if (!trip) return null;
  const confirm = (check: typeof belts, done: string): void =>
    check.mutate({ params: { id: trip.id } }, { onSuccess: () => toast(done) });

  if (trip.state === 'ended') {
    if (trip.emptyConfirmedAt || heads > 0) return null;
    return (
      <View style={styles.foot}>
        <ErrorBanner error={emptyVan.error} />
        <Text variant="strong" style={styles.advice}>
          {t.checkVan}
        </Text>
        <Button
          large
          kind="primary"
          icon="shield"
          label={t.confirmEmpty}
          busy={emptyVan.isPending}
          onPress={() => confirm(emptyVan, t.emptyConfirmed)}
        />
      </View>
    );
  }

  const toAcademy = route.direction === 'to_academy';
  if (heads === 0 || (trip.beltsConfirmedAt && !toAcademy)) return null;
  const allOn = trip.beltsConfirmedAt !== null && !board.students.some(isAwaited);
  return (
    <View style={styles.foot}>
      <ErrorBanner error={trip.beltsConfirmedAt ? null : belts.error} />
      <View style={styles.pair}>
        {!trip.beltsConfirmedAt && (
          <Button
            large
            kind="primary"
            label={t.confirmBelts}
            busy={belts.isPending}
            style={styles.share}
            onPress={() => confirm(belts, t.beltsConfirmed)}
          />
        )}
        {toAcademy && (
          <Button
            large
            kind={allOn ? 'primary' : 'secondary'}
            label={t.allArrived(heads)}
            style={styles.share}
            onPress={on.onAllArrived}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  foot: { gap: 8, padding: 12, paddingTop: 8 },
  pair: { flexDirection: 'row', gap: 8 },
  share: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
  advice: { textAlign: 'center' },
});
