import { deleteVehicle, type Vehicle } from '@pickup/core/contract/academy';
import { listStaff } from '@pickup/core/contract/staff';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { change, useAnswer } from '@/api/queries';
import { commonText, useText } from '@/text';
import { Button, IconButton } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { Section } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { academyText } from './text';
import { VehicleForm } from './vehicle-form';

export function Vehicles({ vehicles }: { vehicles: readonly Vehicle[] }): ReactNode {
  const t = useText(academyText);
  const common = useText(commonText);
  const [editing, setEditing] = useState<{ vehicle?: Vehicle }>();
  const [deleting, setDeleting] = useState<Vehicle>();
  const { data: staff = [] } = useAnswer(listStaff);
  const nameOf = (id: string): string | undefined => staff.find((it) => it.id === id)?.name;

  function detailOf({ plate, seats, chaperoneIds, driverId, driverName }: Vehicle): string {
    const crew = [...chaperoneIds.map(nameOf), driverId ? nameOf(driverId) : driverName];
    return [plate, seats && t.seatCount(seats), ...crew].filter(Boolean).join(' · ');
  }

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
            detail={detailOf(vehicle)}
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
