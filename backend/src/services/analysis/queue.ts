import { sql } from 'drizzle-orm';
import PgBoss from 'pg-boss';
import type { Connection, Db } from '../../db/connection';

const QUEUE = 'analysis';
const CHANNEL = 'analysis_waiting';

/** Jobs are added and taken inside the transaction that changes their audit, so the two agree. */
export interface AnalysisQueue {
  add(tx: Db, auditId: string, options: { priority: number }): Promise<void>;
  /** Removes the next job and gives its audit's id. */
  take(tx: Db): Promise<string | undefined>;
  /** Calls back, in any process, as soon as a new job is committed. */
  onAdded(wake: () => void): Promise<void>;
}

const within = (tx: Db): PgBoss.Db => ({
  executeSql: (text, params) =>
    tx._.session
      .prepareQuery({ sql: text, params }, undefined, undefined, false)
      .execute() as ReturnType<PgBoss.Db['executeSql']>,
});

export async function openAnalysisQueue(connection: Connection): Promise<AnalysisQueue> {
  const boss = new PgBoss({ db: connection, supervise: false, schedule: false });
  await boss.start();
  await boss.createQueue(QUEUE);
  return {
    async add(tx, auditId, options) {
      await boss.send(QUEUE, { auditId }, { ...options, db: within(tx) });
      await tx.execute(sql`select pg_notify(${CHANNEL}, '')`);
    },
    async take(tx) {
      const db = within(tx);
      const [job] = await boss.fetch<{ auditId: string }>(QUEUE, { db });
      if (job) await boss.deleteJob(QUEUE, job.id, { db });
      return job?.data.auditId;
    },
    onAdded: (wake) => connection.listen(CHANNEL, wake),
  };
}
