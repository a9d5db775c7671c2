import { Group } from '@mantine/core';
import {
  add,
  banOutline,
  busOutline,
  createOutline,
  personAddOutline,
  personOutline,
  qrCodeOutline,
  trashOutline,
} from 'ionicons/icons';
import { useState } from 'react';
import { api } from '../../api/http.js';
import { useAction, useIsAdmin, useOrg, useUsers, useVehicles } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { IconPress, Press } from '../../components/Buttons.jsx';
import { actionsColumn, Clipped, DataTable } from '../../components/DataTable.jsx';
import { ask } from '../../components/Questions.jsx';
import { Heading, Screen } from '../../components/Screen.jsx';
import { Empty, Loaded } from '../../components/States.jsx';
import { Tag } from '../../components/Tag.jsx';
import { UserDialog } from '../settings/UserDialogs.jsx';
import { UserTable } from '../settings/UserTable.jsx';
import { DriverAppDialog } from './DriverAppDialog.jsx';
import { whyNotDriving } from './drivers.js';
import { vehicleColumns } from './vehicle-columns.jsx';
import { VehicleDialog } from './VehicleDialog.jsx';

export function Fleet() {
  const isAdmin = useIsAdmin();
  const vehicles = useVehicles();
  const users = useUsers();
  const [editing, setEditing] = useState(null);
  const newDriver = (close) => <UserDialog title="Add driver" user={{ role: 'driver' }} onClose={close} />;

  const actions = (
    <>
      <DialogButton icon={qrCodeOutline} dialog={(close) => <DriverAppDialog onClose={close} />}>
        Driver app
      </DialogButton>
      {isAdmin && (
        <DialogButton icon={personAddOutline} dialog={newDriver}>
          Add driver
        </DialogButton>
      )}
      <Press main icon={add} onClick={() => setEditing({})}>
        Add vehicle
      </Press>
    </>
  );
  return (
    <Screen title="Fleet" actions={actions}>
      <Heading title="Vehicles" />
      <Loaded query={vehicles} what="the vehicles">
        {(rows) => <Vehicles vehicles={rows} users={users.data} onEdit={setEditing} />}
      </Loaded>
      <Heading title="Drivers" />
      <Loaded query={users} what="the drivers">
        {(rows) => <Drivers drivers={rows.filter((user) => user.role === 'driver')} vehicles={vehicles.data} />}
      </Loaded>
      {editing && (
        <VehicleDialog
          title={editing.id ? 'Edit vehicle' : 'Add vehicle'}
          vehicle={editing}
          save={(body, changes) =>
            editing.id ? api.patch(`/vehicles/${editing.id}`, changes) : api.post('/vehicles', body)
          }
          onClose={() => setEditing(null)}
        />
      )}
    </Screen>
  );
}

const usualBreak = ({ break: usual }) =>
  usual ? `${usual.minutes} min, ${usual.from}–${usual.until}` : <Clipped muted>None</Clipped>;

function Vehicles({ vehicles, users = [], onEdit }) {
  const { depot } = useOrg();
  const retire = useAction((vehicle) => api.delete(`/vehicles/${vehicle.id}`), { done: 'Vehicle removed.' });
  if (vehicles.length === 0)
    return <Empty py="md" icon={busOutline} title="No vehicles yet" text="Add a vehicle to plan routes for." />;

  async function askToRetire(vehicle) {
    const text = 'It gets no new routes. Routes that were dispatched are kept.';
    if (await ask({ title: `Remove ${vehicle.name}?`, text, yes: 'Remove', danger: true })) retire.mutate(vehicle);
  }
  function driver({ driverId }) {
    if (!driverId) return <Clipped muted>None</Clipped>;
    const user = users.find(({ id }) => id === driverId);
    const why = user && whyNotDriving(user);
    return (
      <Group gap={6} wrap="nowrap">
        <Clipped>{user?.displayName}</Clipped>
        {why && <Tag tone="warning" icon={banOutline} label={why} />}
      </Group>
    );
  }
  const buttons = (vehicle) => (
    <>
      <IconPress icon={createOutline} label={`Edit ${vehicle.name}`} onClick={() => onEdit(vehicle)} />
      <IconPress icon={trashOutline} label={`Remove ${vehicle.name}`} onClick={() => askToRetire(vehicle)} />
    </>
  );
  const columns = [
    ...vehicleColumns(depot),
    { title: 'Break', width: 176, cell: usualBreak },
    { title: 'Usual driver', cell: driver },
    actionsColumn(88, buttons),
  ];
  return <DataTable label="Vehicles" columns={columns} rows={vehicles} />;
}

function Drivers({ drivers, vehicles = [] }) {
  const next = useIsAdmin() ? 'Add a driver, who can then sign in on the phone app.' : 'Ask an admin to add one.';
  if (drivers.length === 0) return <Empty py="md" icon={personOutline} title="No drivers yet" text={next} />;
  const usual = (driver) => vehicles.filter((vehicle) => vehicle.driverId === driver.id).map((vehicle) => vehicle.name);
  const detail = { title: 'Usual vehicle', cell: (driver) => <Clipped>{usual(driver).join(', ')}</Clipped> };
  return <UserTable label="Drivers" users={drivers} detail={detail} />;
}
