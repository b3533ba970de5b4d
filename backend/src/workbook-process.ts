// The entry file of the child process that reads one workbook.
import workerpool from 'workerpool';
import { readSheets } from './tables/sheets';

workerpool.worker({ readSheets });
