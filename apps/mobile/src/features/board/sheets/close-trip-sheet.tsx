import { closeTrip } from '@pickup/core/contract/sends';
import type { Trip } from '@pickup/core/contract/trips';
import { isAboard, isAwaited } from '@pickup/core/runs/standing';
import { seoulTime } from '@pickup/core/seoul-time';
import type { ReactNode } from 'react';
import { boardQuery } from '@/offline';
import { Controller } from '@/shaken/react-hook-form';
import { useQueries } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormSheet } from '@/ui/form-sheet';
import { Sheet } from '@/ui/sheet';
import { Failed, Loading } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useForm } from '@/ui/use-form';
import { cardsOf, type Card } from '../model/cards';
import { knownRun, useKnown } from '../use-board';
import { useCrewActions } from '../use-crew-actions';
import { ReasonField } from './reason-field';
import { sheetText } from './text';

interface CloseTripSheetProps {
  routeId: string;
  trip: Trip;
  onClose: () => void;
}

function AccountingForm({
  routeId,
  trip,
  aboard,
  onClose,
}: CloseTripSheetProps & { aboard: Card[] }): ReactNode {
  const t = useText(sheetText);
  const common = useText(commonText);
  const crew = useCrewActions(routeId);
  const unanswered = aboard.map(({ id }) => ({ studentId: id, reason: '' }));
  const form = useForm(closeTrip.body, { children: unanswered }, async ({ children }) => {
    const { outcome } = await crew.closeTrip(trip.id, children);
    if (outcome) toast(t.tripClosed);
    onClose();
  });
  const since = `${common.day(trip.day)} ${seoulTime(trip.startedAt)}`;
  return (
    <FormSheet title={t.forgotten} form={form} submitLabel={t.closeTrip} onClose={onClose}>
      <Banner tone="danger" title={t.stillAboard(since, aboard.length)} message={t.closeAdvice} />
      {aboard.map((card, index) => (
        <Controller
          key={card.id}
          control={form.control}
          name={`children.${index}.reason`}
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <ReasonField card={card} value={value} error={error?.message} onChange={onChange} />
          )}
        />
      ))}
    </FormSheet>
  );
}

/** Ends a trip, once a person has said what became of each child aboard, on any of its runs. */
export function CloseTripSheet({ routeId, trip, onClose }: CloseTripSheetProps): ReactNode {
  const t = useText(sheetText);
  const known = useKnown();
  const crew = useCrewActions(routeId);
  const queries = useQueries({ queries: trip.routeIds.map(boardQuery) });
  const runs = trip.routeIds.map((id) => knownRun(known, id));

  const missing = queries.find((_, index) => !runs[index]);
  if (missing) {
    return (
      <Sheet title={t.closeTrip} onClose={onClose}>
        {missing.error ? <Failed error={missing.error} onRetry={missing.refetch} /> : <Loading />}
      </Sheet>
    );
  }

  const cards = runs.flatMap((run) => (run ? cardsOf(run, known.now) : []));
  const aboard = [...new Map(cards.filter(isAboard).map((card) => [card.id, card])).values()];
  if (aboard.length > 0) {
    const key = aboard.map(({ id }) => id).join();
    return (
      <AccountingForm key={key} routeId={routeId} trip={trip} aboard={aboard} onClose={onClose} />
    );
  }
  const awaited = cards.filter(isAwaited).map(({ label }) => label);
  return (
    <ConfirmSheet
      title={t.endQuestion}
      message={t.nobodyAboard}
      confirmLabel={t.closeTrip}
      onConfirm={() => crew.closeTrip(trip.id, [])}
      onClose={onClose}
    >
      {awaited.length > 0 && <Banner title={t.notCollected} message={awaited.join(', ')} />}
    </ConfirmSheet>
  );
}
