// 1. No van is sent to a door without that parcel, or a call to fetch it first.
import { expectThat } from '../fault.js';
import { isAtDepot } from '../world.js';

const REPORTS = ['heading', 'checkin', 'outcome', 'collected'];

export async function vansHaveTheirParcels({ world, views }) {
  // The planner can't be blamed for what a phone has yet to report.
  if (world.actions.some(({ type, arrivedAt }) => REPORTS.includes(type) && !arrivedAt)) return;
  for (const { id, status, route } of views.listed.values()) {
    const stop = world.stops.get(id);
    const { name, parcel } = stop.order;
    const van = world.vans.find((each) => each.id === route.vehicle.id);
    if (status !== 'Pending' || route.date !== views.today) continue;
    const { needs = [] } = stop.order.fields;
    expectThat(needs.length === 0 || van.hasFridge, 'a chilled order is on a van with a fridge', name);
    if (parcel === van) continue;
    if (isAtDepot(parcel) && !van.outOn.has(route.date)) continue;

    const { collectFrom } = await views.detail(stop);
    const isFetched = route.interludes.some(({ kind }) => kind === 'collection');
    const isThere = isAtDepot(parcel) ? Boolean(collectFrom) : collectFrom?.vehicleId === parcel.id;
    const details = { order: name, sentOn: van.name, parcelAt: parcel.name ?? parcel, collectFrom };
    expectThat(isFetched && isThere, 'a van has each parcel, or a call to fetch it', details);
  }
}
