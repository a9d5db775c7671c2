import {
  busOutline,
  cubeOutline,
  flagOutline,
  flaskOutline,
  mapOutline,
  radioOutline,
  settingsOutline,
} from 'ionicons/icons';
import { Fleet } from '../screens/fleet/Fleet.jsx';
import { Import } from '../screens/import/Import.jsx';
import { Live } from '../screens/live/Live.jsx';
import { Orders } from '../screens/orders/Orders.jsx';
import { Plan } from '../screens/plan/Plan.jsx';
import { Settings } from '../screens/settings/Settings.jsx';
import { Simulation } from '../screens/simulation/Simulation.jsx';
import { Start } from '../screens/start/Start.jsx';

/** Those with a label are in the navigation, in the order of a day's work. */
export const SCREENS = [
  { path: '/', component: Start, label: 'Get started', icon: flagOutline, onlyWhenNew: true },
  { path: '/orders', component: Orders, label: 'Orders', icon: cubeOutline },
  { path: '/orders/import', component: Import },
  { path: '/plan', component: Plan, label: 'Plan', icon: mapOutline },
  { path: '/live', component: Live, label: 'Live', icon: radioOutline },
  { path: '/simulation', component: Simulation, label: 'Simulation', icon: flaskOutline },
  { path: '/fleet', component: Fleet, label: 'Fleet', icon: busOutline },
  { path: '/settings', pattern: '/settings/:section?', component: Settings, label: 'Settings', icon: settingsOutline },
];
