import { phoneUses12Hours } from '../utils/format';

export const PHONE_USES_12_HOURS = phoneUses12Hours();
