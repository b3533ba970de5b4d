export { choicesQuery, historyQuery } from './queries';
