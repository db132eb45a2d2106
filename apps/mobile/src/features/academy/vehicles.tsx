import { found } from '@pickup/core/api-error';
import {
  createVehicle,
  deleteVehicle,
  getAcademy,
  updateVehicle,
  VehicleInput,
  type Vehicle,
} from '@pickup/core/contract/academy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { call } from '@/api/client';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormSheet } from '@/ui/form-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useEditForm } from '@/ui/use-edit-form';
import { academyText } from './text';

function VehicleForm({ vehicle, onClose }: { vehicle?: Vehicle; onClose: () => void }): ReactNode {
  const t = useText(academyText);
  const form = useEditForm(VehicleInput, {
    saved: vehicle,
    draftOf: (saved) => saved ?? { name: '', plate: '', driverName: '' },
    reload: async ({ id }) => found((await call(getAcademy)).vehicles.find((it) => it.id === id)),
    save: (body) =>
      vehicle
        ? change(updateVehicle, { params: { id: vehicle.id }, body })
        : change(createVehicle, { body }),
    onSaved: onClose,
  });
  return (
    <FormSheet title={vehicle?.name ?? t.addVehicle} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label={t.vehicleName}
        placeholder={t.vehicleExample}
        autoFocus={!vehicle}
      />
      <FormField form={form} name="plate" label={t.plate} />
      <FormField form={form} name="driverName" label={t.driver} />
    </FormSheet>
  );
}

export function Vehicles({ vehicles }: { vehicles: readonly Vehicle[] }): ReactNode {
  const t = useText(academyText);
  const common = useText(commonText);
  const [editing, setEditing] = useState<{ vehicle?: Vehicle }>();
  const [deleting, setDeleting] = useState<Vehicle>();
  return (
    <Section
      title={t.vehicles}
      action={<Button icon="plus" label={t.addVehicle} onPress={() => setEditing({})} />}
    >
      <View>
        {vehicles.length === 0 && <Text color="inkSoft">{t.noVehicles}</Text>}
        {vehicles.map((vehicle) => (
          <Row
            key={vehicle.id}
            icon="van"
            title={vehicle.name}
            detail={[vehicle.plate, vehicle.driverName].filter(Boolean).join(' · ')}
            end={
              <IconButton
                icon="trash"
                label={`${common.delete}: ${vehicle.name}`}
                onPress={() => setDeleting(vehicle)}
              />
            }
            onPress={() => setEditing({ vehicle })}
          />
        ))}
      </View>
      {editing && <VehicleForm {...editing} onClose={() => setEditing(undefined)} />}
      {deleting && (
        <ConfirmSheet
          danger
          title={`${deleting.name} · ${common.delete}`}
          message={t.deleteVehicleAdvice}
          confirmLabel={common.delete}
          onConfirm={() => change(deleteVehicle, { params: { id: deleting.id } })}
          onClose={() => setDeleting(undefined)}
        />
      )}
    </Section>
  );
}
