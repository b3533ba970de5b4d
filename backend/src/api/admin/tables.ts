import { buffer } from 'node:stream/consumers';
import { adminEndpoints, IMPORT_LIMITS, recordFilterSchema } from '@shelf-audit/core';
import { z } from 'zod';
import { AUDIT_EXPORTS, exportAudits, type AuditExport } from '../../services/admin/audit-exports';
import { listAudits } from '../../services/admin/audit-list';
import { importTable, importTemplate } from '../../services/admin/imports';
import type { Routes } from '../router';

const CONTENT_TYPES = {
  csv: 'text/csv; charset=utf-8',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const tableRoutes: Routes = (router, { db }) => {
  router.json(adminEndpoints.importTable, ['admin'], async ({ user, params, query, rawBody }) =>
    importTable(db, user, params.kind, await buffer(rawBody(IMPORT_LIMITS.fileBytes)), query),
  );
  router.download(
    {
      url: '/admin/templates/:kind',
      summary: 'A file to fill in and import',
      params: adminEndpoints.importTable.params,
      query: z.object({ format: z.enum(['csv', 'xlsx']).default('csv') }),
    },
    ['admin'],
    async ({ params: { kind }, query: { format } }) => ({
      content: await importTemplate(kind, format),
      contentType: CONTENT_TYPES[format],
      fileName: `${kind}.${format}`,
    }),
  );

  router.json(adminEndpoints.listAudits, ['admin'], ({ user, query }) =>
    listAudits(db, user.orgId, query),
  );
  for (const fileName of Object.keys(AUDIT_EXPORTS) as AuditExport[])
    router.download(
      {
        url: `/admin/exports/${fileName}`,
        summary: `The audits that match a filter, as ${fileName}`,
        query: recordFilterSchema,
      },
      ['admin'],
      async ({ user, query }) => ({
        content: exportAudits(db, user.orgId, fileName, query),
        contentType: CONTENT_TYPES.csv,
        fileName,
      }),
    );
};
