// The app's one engine, on this phone's own device modules.
import { device } from '../services/device';
import { createEngine } from './engine.js';

export const engine = createEngine(device);
