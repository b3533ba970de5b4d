import type { Task, VisitStatus } from '@shelf-audit/core';
import type { Tone } from '@/theme';

export const VISIT_STATUS_PILLS: Record<VisitStatus, { label: string; tone: Tone }> = {
  planned: { label: 'Planned', tone: 'neutral' },
  in_progress: { label: 'In progress', tone: 'accent' },
  completed: { label: 'Completed', tone: 'good' },
  missed: { label: 'Missed', tone: 'bad' },
};

export const countDone = (tasks: Task[]): number => tasks.filter((task) => task.done).length;

export const taskProgress = (tasks: Task[]): string => `${countDone(tasks)}/${tasks.length} tasks`;

/** The bay to photograph next: required ones first. Undefined once each has its photo. */
export function nextAuditTask(tasks: Task[]): Task | undefined {
  const open = tasks.filter((task) => task.type === 'audit' && !task.done);
  return open.find((task) => task.required) ?? open[0];
}
