export { reopen } from './visits.js';
