import type { VanState } from '@pickup/core/contract/board';
import type { Trip } from '@pickup/core/contract/trips';
import type { ReactNode } from 'react';
import { useMutation } from '@/shaken/react-query';
import { useText } from '@/text';
import { ErrorBanner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { boardText } from '../text';
import { useCrewActions } from '../use-crew-actions';

interface EmptyVanCheckProps {
  /** The crew's own run, which need not have been on that trip. */
  routeId: string;
  /** The trip whose check is owed. */
  trip: Trip;
  van: VanState;
  heads: number;
}

/** Nobody is asked to say that a van is empty while the next class is sitting in it. */
export function EmptyVanCheck({ routeId, trip, van, heads }: EmptyVanCheckProps): ReactNode {
  const t = useText(boardText);
  const check = useMutation({
    mutationFn: useCrewActions(routeId).checkEmptyVan,
    onSuccess({ outcome }) {
      if (outcome) toast(t.emptyConfirmed);
    },
  });

  function wording(): { advice: string; label: string } {
    if (van.activeTrips.some(({ vehicleId }) => vehicleId !== trip.vehicleId)) {
      return { advice: t.checkOldVan(trip.vehicleName), label: t.confirmOldVan(trip.vehicleName) };
    }
    if (heads > 0) return { advice: t.checkBesideClass(heads), label: t.confirmNoneStayed };
    return { advice: t.checkVan, label: t.confirmEmpty };
  }

  const { advice, label } = wording();
  return (
    <Column gap={8} style={{ flexGrow: 1, flexShrink: 1 }}>
      <ErrorBanner error={check.error} />
      <Text variant="strong" style={{ textAlign: 'center' }}>
        {advice}
      </Text>
      <Button
        large
        kind="primary"
        icon="shield"
        label={label}
        busy={check.isPending}
        testID="empty-van-check"
        onPress={() => check.mutate(trip.id)}
      />
    </Column>
  );
}
