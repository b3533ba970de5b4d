export { openUpright } from './decode';
export { createEngine, type Engine, type EngineOptions, type Timings } from './engine';
export type { Catalogue } from './naming';
export { renderOverlay } from './overlay';
export { PhotoError, type PhotoErrorCode } from './photo-error';
export { loadModel, Tensor } from './runtime';
