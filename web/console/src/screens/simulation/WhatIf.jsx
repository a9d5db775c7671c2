// A simulation's vehicles and orders. Hypothetical ones are listed first.
import { add, flaskOutline, removeCircleOutline } from 'ionicons/icons';
import { api } from '../../api/http.js';
import { useAction, useClock, useOrg } from '../../api/queries.js';
import { DialogButton } from '../../components/Actions.jsx';
import { IconPress } from '../../components/Buttons.jsx';
import { actionsColumn, DataTable } from '../../components/DataTable.jsx';
import { Heading } from '../../components/Screen.jsx';
import { Tag } from '../../components/Tag.jsx';
import { formatNumber, sortedBy } from '../../utils/format.js';
import { vehicleColumns } from '../fleet/vehicle-columns.jsx';
import { VehicleDialog } from '../fleet/VehicleDialog.jsx';
import { orderColumns } from '../orders/order-columns.jsx';
import { OrderDialog } from '../orders/OrderDialog.jsx';
import classes from './WhatIf.module.css';

function Items({ title, noun, items, columns, nameOf, dialog, onRemove }) {
  const buttons = (item) => (
    <>
      {item.hypothetical && <Tag tone="active" icon={flaskOutline} label="Hypothetical" />}
      <IconPress icon={removeCircleOutline} label={`Leave out ${nameOf(item)}`} onClick={() => onRemove(item.id)} />
    </>
  );
  return (
    <>
      <Heading title={`${title} (${formatNumber(items.length)})`}>
        <DialogButton size="xs" icon={add} dialog={dialog}>
          Add {noun}
        </DialogButton>
      </Heading>
      {items.length > 0 && (
        <DataTable
          label={title}
          columns={[...columns, actionsColumn(items.some((item) => item.hypothetical) ? 180 : 56, buttons)]}
          rows={items.toSorted((a, b) => b.hypothetical - a.hypothetical)}
        />
      )}
    </>
  );
}

/** `children` is shown beside the lists. */
export function WhatIf({ plan, children }) {
  const clock = useClock();
  const { depot } = useOrg();
  const { vehicles, orders } = plan.simulation;
  const edit = (changes) => api.patch(`/simulations/${plan.id}`, changes);
  const remove = useAction(edit);

  // The next vehicle is most likely another like the last.
  const likeTheLast = {
    ...vehicles.at(-1),
    name: `Extra van ${vehicles.filter((vehicle) => vehicle.hypothetical).length + 1}`,
  };

  const newVehicle = (close) => (
    <VehicleDialog
      title="Hypothetical vehicle"
      vehicle={likeTheLast}
      withDriver={false}
      save={(vehicle) => edit({ addVehicles: [vehicle] })}
      onClose={close}
    />
  );
  const newOrder = (close) => (
    <OrderDialog title="Hypothetical order" save={(order) => edit({ addOrders: [order] })} onClose={close} />
  );

  return (
    <div className={classes.sideBySide}>
      {children}
      <div className={classes.lists}>
        <Items
          title="Vehicles"
          noun="vehicle"
          items={sortedBy(vehicles, (vehicle) => vehicle.name)}
          columns={vehicleColumns(depot)}
          nameOf={(vehicle) => vehicle.name}
          dialog={newVehicle}
          onRemove={(id) => remove.mutate({ removeVehicleIds: [id] })}
        />
        <Items
          title="Orders"
          noun="order"
          items={orders}
          columns={orderColumns(clock, plan.date)}
          nameOf={(order) => order.customerName}
          dialog={newOrder}
          onRemove={(id) => remove.mutate({ removeOrderIds: [id] })}
        />
      </div>
    </div>
  );
}
