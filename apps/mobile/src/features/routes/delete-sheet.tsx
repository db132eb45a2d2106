import type { Route } from '@pickup/core/contract/roster-entities';
import { deleteRoute } from '@pickup/core/contract/routes';
import type { Day } from '@pickup/core/seoul-time';
import { useState, type ReactNode } from 'react';
import { changeEach } from '@/api/change-each';
import { FromDayField } from '@/features/timetables';
import { useText } from '@/text';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { routesText } from './text';

interface DeleteSheetProps {
  routes: readonly Route[];
  riders: number;
  onClose: () => void;
}

export function DeleteSheet({ routes, riders, onClose }: DeleteSheetProps): ReactNode {
  const t = useText(routesText);
  const [fromDay, setFromDay] = useState<Day | null>(null);
  const query = { fromDay: fromDay ?? undefined };
  const [first, ...others] = routes;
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
      onClose={onClose}
    >
      <FromDayField value={fromDay} onChange={setFromDay} />
    </ConfirmSheet>
  );
}
