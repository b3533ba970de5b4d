import {
  IMPORT_LIMITS,
  type ImportChange,
  type ImportOptions,
  type ImportProblem,
  type ImportReport,
} from '@shelf-audit/core';
import { isEqual, sortBy } from 'es-toolkit';
import type { Db } from '../../../db/connection';
import type { Columns, Table } from '../../../tables';

/** Compares a file with what is stored, notes the outcome in `review`, and gives the step that saves it. */
export interface Importer<Of extends Columns> {
  columns: Of;
  /** The template's rows, by column. */
  examples: Partial<Record<keyof Of, string>>[];
  compare(
    tx: Db,
    orgId: string,
    review: Review<Of>,
    options: ImportOptions,
  ): Promise<() => Promise<void>>;
}

/** What an import finds in a table. */
export class Review<Of extends Columns> {
  private readonly problems: ImportProblem[];
  private readonly changes: ImportChange[] = [];
  private readonly notes = new Set<string>();
  private readonly questions = new Set<ImportReport['questions'][number]>();
  private readonly refusedFor = new Set<string>();
  private unchanged = 0;

  constructor(
    readonly table: Table<Of>,
    private readonly columns: Of,
  ) {
    this.problems = [...table.problems];
    if (table.ignored.length > 0)
      this.note(`These columns are not read: ${table.ignored.join(', ')}.`);
  }

  get passes(): boolean {
    return this.problems.length === 0;
  }

  header(column: keyof Of): string {
    return this.table.headers[column] ?? this.columns[column].headers[0];
  }

  refuse(row: number, column: keyof Of, message: string): undefined {
    this.problems.push({ row, column: this.header(column), message });
  }

  refuseFile(message: string): undefined {
    if (!this.refusedFor.has(message)) this.problems.push({ row: null, column: null, message });
    this.refusedFor.add(message);
  }

  ask(question: ImportReport['questions'][number], why: string): undefined {
    this.questions.add(question);
    this.refuseFile(why);
  }

  note(text: string): void {
    this.notes.add(text);
  }

  /** Counts a record, given in the words that the preview shows. True if it has to be saved. */
  record(
    row: number,
    label: string,
    after: Record<string, unknown>,
    before?: Record<string, unknown>,
  ): boolean {
    const changed = Object.keys(after).filter((field) => !isEqual(after[field], before?.[field]));
    if (changed.length === 0) this.unchanged += 1;
    else {
      const describe = (field: string) =>
        `${field}: ${before ? `${shown(before[field])} → ` : ''}${shown(after[field])}`;
      this.changes.push({
        row,
        label,
        action: before ? 'update' : 'create',
        detail: changed.map(describe).join('; '),
      });
    }
    return changed.length > 0;
  }

  report(applied: boolean): ImportReport {
    const created = this.changes.filter((change) => change.action === 'create').length;
    return {
      applied,
      created,
      updated: this.changes.length - created,
      unchanged: this.unchanged,
      changes: this.changes.slice(0, IMPORT_LIMITS.listed),
      notes: [...this.notes].slice(0, IMPORT_LIMITS.listed),
      problemCount: this.problems.length,
      problems: sortBy(this.problems, [(problem) => problem.row ?? 0]).slice(
        0,
        IMPORT_LIMITS.listed,
      ),
      questions: [...this.questions],
    };
  }
}

function shown(value: unknown): string {
  if (typeof value === 'boolean') return value ? 'yes' : 'no';
  return String(value ?? '') || 'none';
}
