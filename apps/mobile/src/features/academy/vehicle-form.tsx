import { found } from '@pickup/core/api-error';
import {
  createVehicle,
  getAcademy,
  updateVehicle,
  VehicleInput,
  type Vehicle,
} from '@pickup/core/contract/academy';
import { listStaff } from '@pickup/core/contract/staff';
import * as z from '@pickup/core/shaken/zod';
import type { ReactNode } from 'react';
import { call } from '@/api/client';
import { change, useAnswer } from '@/api/queries';
import { useText } from '@/text';
import { MultiChoice } from '@/ui/choice';
import { FieldRow } from '@/ui/field-row';
import { FormSheet } from '@/ui/form-sheet';
import { Select } from '@/ui/select';
import { FormField } from '@/ui/text-field';
import { useEditForm } from '@/ui/use-edit-form';
import { useField } from '@/ui/use-field';
import { academyText } from './text';

const VehicleDraft = VehicleInput.required().extend({
  seats: z
    .string()
    .trim()
    .transform((typed) => (typed === '' ? null : Number(typed)))
    .pipe(VehicleInput.shape.seats.unwrap()),
});

function draftOf(vehicle?: Vehicle): z.input<typeof VehicleDraft> {
  if (vehicle) return { ...vehicle, seats: String(vehicle.seats ?? '') };
  return { name: '', plate: '', seats: '', chaperoneIds: [], driverId: null, driverName: '' };
}

interface VehicleFormProps {
  vehicle?: Vehicle;
  onClose: () => void;
}

export function VehicleForm({ vehicle, onClose }: VehicleFormProps): ReactNode {
  const t = useText(academyText);
  const { data: staff = [] } = useAnswer(listStaff);
  const form = useEditForm(VehicleDraft, {
    saved: vehicle,
    draftOf,
    reload: async ({ id }) => found((await call(getAcademy)).vehicles.find((it) => it.id === id)),
    save: (body) =>
      vehicle
        ? change(updateVehicle, { params: { id: vehicle.id }, body })
        : change(createVehicle, { body }),
    onSaved: onClose,
  });
  const chaperones = useField(form, 'chaperoneIds');
  const driver = useField(form, 'driverId');
  const people = staff.map(({ id, name }) => ({ value: id, label: name }));

  return (
    <FormSheet title={vehicle?.name ?? t.addVehicle} form={form} onClose={onClose}>
      <FormField
        form={form}
        name="name"
        label={t.vehicleName}
        placeholder={t.vehicleExample}
        autoFocus={!vehicle}
      />
      <FieldRow>
        <FormField form={form} name="plate" label={t.plate} />
        <FormField form={form} name="seats" label={t.seats} inputMode="numeric" />
      </FieldRow>
      <MultiChoice label={t.chaperones} hint={t.chaperonesHint} options={people} {...chaperones} />
      <Select
        label={t.driverAccount}
        hint={t.driverAccountHint}
        options={[{ value: null, label: t.noDriverAccount }, ...people]}
        {...driver}
      />
      {driver.value === null && <FormField form={form} name="driverName" label={t.driver} />}
    </FormSheet>
  );
}
