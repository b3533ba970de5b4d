/** Rows count from 1, as a spreadsheet shows them. */
export interface TableProblem {
  row: number;
  column: string;
  message: string;
}

/** The file as a whole cannot be read as the table that was asked for. */
export class TableError extends Error {}

export const describeProblem = ({ row, column, message }: TableProblem): string =>
  `row ${row}, ${column}: ${message}`;
