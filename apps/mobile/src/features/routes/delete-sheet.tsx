import type { Route } from '@pickup/core/contract/roster-entities';
import { deleteRoute } from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { changeEach } from '@/api/change-each';
import { FromDayField } from '@/features/timetables';
import { commonText, useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { toast } from '@/ui/toast';
import { routesText } from './text';

interface DeleteSheetProps {
  routes: readonly Route[];
  riders: number;
  onDeleted?: () => void;
  onClose: () => void;
}

export function DeleteSheet({ routes, riders, onDeleted, onClose }: DeleteSheetProps): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const [fromDay, setFromDay] = useState<Day | null>(null);
  const query = { fromDay: fromDay ?? undefined };
  const [first, ...others] = routes;

  function finish(): void {
    // The list in view still has them, so nothing else would show that it worked.
    if (fromDay) toast(t.savedFrom(common.day(fromDay)));
    onDeleted?.();
  }

  return (
    <ConfirmSheet
      danger
      title={`${first && others.length === 0 ? first.name : t.routeCount(routes.length)} · ${t.delete}`}
      message={t.deleteAdvice(riders)}
      confirmLabel={t.delete}
      onConfirm={() =>
        changeEach(
          deleteRoute,
          routes.map(({ id }) => ({ params: { id }, query })),
        )
      }
      onDone={finish}
      onClose={onClose}
    >
      <FromDayField edited="route" value={fromDay} onChange={setFromDay} />
    </ConfirmSheet>
  );
}
