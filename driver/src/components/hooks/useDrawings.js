import { lazyModule } from './lazyModule';

export const useDrawings = lazyModule(() => import('../drawings'));
