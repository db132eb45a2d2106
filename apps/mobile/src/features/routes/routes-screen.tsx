import { getAcademy } from '@pickup/core/contract/academy';
import { listRoutes, listSubstitutes } from '@pickup/core/contract/routes';
import { listStaff } from '@pickup/core/contract/staff';
import { listStudents } from '@pickup/core/contract/students';
import { useMemo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useAnswer } from '@/api/queries';
import { NextSetupStep } from '@/features/academy';
import { MissedEditsBanner, TimetableSwitch } from '@/features/timetables';
import { keepPreviousData } from '@/shaken/react-query';
import { commonText, useText } from '@/text';
import { Banner } from '@/ui/banner';
import { Button, IconButton } from '@/ui/button';
import { Checkbox } from '@/ui/checkbox';
import { Column, Inline } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { Empty, Loaded } from '@/ui/states';
import { useIsWide } from '@/ui/theme';
import { useDayInView } from '@/ui/use-day-in-view';
import { useSearchText } from '@/ui/use-search-text';
import { useSelection } from '@/ui/use-selection';
import { ConfirmDepartures } from './confirm-departures';
import { ConfirmRiders } from './confirm-riders';
import { DeleteSheet } from './delete-sheet';
import { ManyRoutesForm } from './many-routes-form';
import { RouteForm } from './route-form';
import { RouteMenu } from './route-menu';
import { riderCount, ridesByRouteOf, rowsOf, searchRoutes, type RouteRow } from './route-rows';
import { RouteTable } from './route-table';
import { routesText } from './text';

type OpenSheet =
  | { name: 'form'; route?: RouteRow }
  | { name: 'menu'; route: RouteRow }
  | { name: 'editChosen' | 'deleteChosen' };

export function RoutesScreen(): ReactNode {
  const t = useText(routesText);
  const common = useText(commonText);
  const wide = useIsWide();
  const onDay = { query: { day: useDayInView().day } };
  const query = useAnswer(listRoutes, onDay, { placeholderData: keepPreviousData });
  const { data: students } = useAnswer(listStudents, onDay);
  const ridesByRoute = useMemo(() => ridesByRouteOf(students ?? []), [students]);
  const { data: staff = [] } = useAnswer(listStaff);
  const { data: substitutes = [] } = useAnswer(listSubstitutes);
  const vehicles = useAnswer(getAcademy).data?.vehicles ?? [];
  const [typed, setTyped] = useSearchText();
  const [sheet, open] = useState<OpenSheet>();
  const close = (): void => open(undefined);

  const routes = rowsOf(query.data ?? [], { staff, vehicles, ridesByRoute, substitutes });
  const found = searchRoutes(routes, typed);
  const selection = useSelection(routes);
  const { chosen } = selection;

  function finishWithChosen(): void {
    close();
    selection.clear();
  }

  const header = (
    <Column gap={12}>
      <NextSetupStep />
      <MissedEditsBanner />
      <ConfirmRiders routes={routes} />
      <TimetableSwitch />
      <ConfirmDepartures routes={routes} />
      {routes.length > 0 && (
        <Inline style={wide ? styles.tickFirst : styles.tickLast}>
          <Checkbox
            hideLabel
            label={t.chooseAll(found.length)}
            disabled={found.length === 0}
            checked={found.length > 0 && found.every(selection.has)}
            onChange={(ticked) => selection.set(found, ticked)}
          />
          <SearchField label={t.search} value={typed} onChange={setTyped} style={{ flex: 1 }} />
        </Inline>
      )}
    </Column>
  );
  const empty =
    routes.length > 0 ? (
      <Empty icon="search" title={t.noMatch} message={t.noMatchAdvice} />
    ) : (
      <Empty icon="route" title={t.none} message={t.noneAdvice} />
    );
  const add = (
    <Button kind="primary" icon="plus" label={t.add} onPress={() => open({ name: 'form' })} />
  );
  const chosenBar = (
    <Banner icon="check" title={t.routeCount(chosen.length)}>
      <Inline>
        <Button label={t.editTogether} onPress={() => open({ name: 'editChosen' })} />
        <Button label={common.delete} onPress={() => open({ name: 'deleteChosen' })} />
        <IconButton icon="close" label={t.chooseNone} onPress={selection.clear} />
      </Inline>
    </Banner>
  );

  return (
    <Screen
      title={t.title}
      width="full"
      scroll={false}
      actions={wide && add}
      footer={chosen.length > 0 ? chosenBar : !wide && add}
    >
      <Loaded query={query}>
        {() => (
          <RouteTable
            routes={found}
            selection={selection}
            header={header}
            empty={empty}
            onOpen={(route) => open({ name: 'form', route })}
            onMenu={(route) => open({ name: 'menu', route })}
          />
        )}
      </Loaded>
      {sheet?.name === 'form' && (
        <RouteForm
          route={sheet.route}
          staff={staff}
          vehicles={vehicles}
          rides={sheet.route?.rides ?? []}
          onClose={close}
        />
      )}
      {sheet?.name === 'menu' && (
        <RouteMenu
          route={sheet.route}
          staff={staff}
          riders={riderCount([sheet.route])}
          substitutes={sheet.route.substitutes}
          onClose={close}
        />
      )}
      {sheet?.name === 'editChosen' && (
        <ManyRoutesForm
          routes={chosen}
          staff={staff}
          vehicles={vehicles}
          onSaved={finishWithChosen}
          onClose={close}
        />
      )}
      {sheet?.name === 'deleteChosen' && (
        <DeleteSheet
          routes={chosen}
          riders={riderCount(chosen)}
          onDeleted={selection.clear}
          onClose={close}
        />
      )}
    </Screen>
  );
}

// In line with the rows' ticks.
const styles = StyleSheet.create({
  tickFirst: { gap: 0, paddingLeft: 12 },
  tickLast: { flexDirection: 'row-reverse', gap: 12, marginRight: -16 },
});
