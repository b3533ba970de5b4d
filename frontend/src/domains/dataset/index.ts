export { CollectScreen } from './CollectScreen';
export { worklistsQuery } from './queries';
export { WorklistScreen } from './WorklistScreen';
