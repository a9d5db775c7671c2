import { z } from 'zod';
import { id, requiredText } from './fields.js';
import { orderInput } from './order.js';
import { vehicleInput } from './vehicle.js';

export const simulationChanges = z
  .object({
    name: requiredText(),
    addVehicles: z.array(vehicleInput),
    addOrders: z.array(orderInput),
    removeVehicleIds: z.array(id),
    removeOrderIds: z.array(id),
  })
  .partial();
