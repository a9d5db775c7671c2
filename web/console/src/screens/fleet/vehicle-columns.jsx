import { Clipped } from '../../components/DataTable.jsx';
import { formatNumber } from '../../utils/format.js';

export const endsNextDay = ({ shiftStart, shiftEnd }) => shiftEnd !== '' && shiftEnd <= shiftStart;
const isAtDepot = (vehicle, depot) => vehicle.depotLat === depot?.lat && vehicle.depotLng === depot?.lng;

export const depotAddressOf = (vehicle, depot) =>
  vehicle.depotAddress ?? (isAtDepot(vehicle, depot) ? depot.address : null);

const depotName = (vehicle, depot) =>
  depotAddressOf(vehicle, depot) ??
  (isAtDepot(vehicle, depot) ? 'Main depot' : `${vehicle.depotLat.toFixed(4)}, ${vehicle.depotLng.toFixed(4)}`);

/** The columns that every table of vehicles has. `depot` is the org's. */
export const vehicleColumns = (depot) => [
  { title: 'Vehicle', cell: (vehicle) => <Clipped>{vehicle.name}</Clipped> },
  { title: 'Depot', cell: (vehicle) => <Clipped>{depotName(vehicle, depot)}</Clipped> },
  {
    title: 'Shift',
    width: 130,
    cell: (vehicle) => `${vehicle.shiftStart}–${vehicle.shiftEnd}${endsNextDay(vehicle) ? ' next day' : ''}`,
  },
  { title: 'Capacity', width: 96, cell: (vehicle) => formatNumber(vehicle.capacity) },
  { title: 'Features', width: 110, cell: (vehicle) => <Clipped>{vehicle.features.join(', ')}</Clipped> },
];
