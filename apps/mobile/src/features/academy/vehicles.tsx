import {
  createVehicle,
  deleteVehicle,
  updateVehicle,
  VehicleInput,
  type Vehicle,
} from '@pickup/core/contract/academy';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { FormSheet } from '@/ui/form-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { FormField } from '@/ui/text-field';
import { useForm } from '@/ui/use-form';
import { academyText } from './text';

function VehicleForm({ vehicle, onClose }: { vehicle?: Vehicle; onClose: () => void }): ReactNode {
  const t = useText(academyText);
  const form = useForm(
    VehicleInput,
    vehicle ?? { name: '', plate: '', driverName: '' },
    async (body) => {
      await (vehicle
        ? change(updateVehicle, { params: { id: vehicle.id }, body })
        : change(createVehicle, { body }));
      onClose();
    },
  );
  return (
    <FormSheet title={vehicle?.name ?? t.addVehicle} {...{ form, onClose }}>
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
