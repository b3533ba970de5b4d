import { auditStatusSchema, formatPct, verdictSchema, type AuditRecord } from '@shelf-audit/core';
import { format } from 'date-fns';
import { DataTable, useListContext } from 'react-admin';
import { choiceFilter, dayFilters, inWords, NameColumn } from '../parts/columns';
import { DownloadButton } from '../parts/DownloadButton';
import { RecordList, RecordTable } from '../parts/RecordList';
import { pickerFilter } from '../parts/RecordPicker';
import { Tag } from '../parts/Tag';

const figure = (value: number | null, threshold?: number) =>
  value === null ? '–' : formatPct(value, threshold);

function ExportButtons() {
  const { filterValues, total } = useListContext();
  return Object.entries({ 'audits.csv': 'Export audits', 'audit-lines.csv': 'Export lines' }).map(
    ([fileName, label]) => (
      <DownloadButton
        key={fileName}
        url={`/admin/exports/${fileName}`}
        query={filterValues}
        fileName={fileName}
        variant="outlined"
        disabled={!total}
      >
        {label}
      </DownloadButton>
    ),
  );
}

const filters = [
  pickerFilter('distributorId', 'distributors', 'Distributor'),
  choiceFilter('verdict', verdictSchema.options),
  choiceFilter('status', auditStatusSchema.options),
  ...dayFilters,
];

export const AuditList = () => (
  <RecordList
    sort={{ field: 'capturedAt', order: 'DESC' }}
    filters={filters}
    actions={<ExportButtons />}
  >
    <RecordTable>
      <DataTable.Col<AuditRecord>
        source="capturedAt"
        label="Captured"
        sx={{ whiteSpace: 'nowrap' }}
        render={({ capturedAt }) => format(capturedAt, 'd MMM yyyy, HH:mm')}
      />
      <NameColumn source="storeId" reference="stores" label="Store" />
      <NameColumn source="planogramId" reference="planograms" label="Planogram" />
      <NameColumn source="userId" reference="users" label="User" />
      <DataTable.Col<AuditRecord>
        label="Verdict"
        render={({ verdict }) =>
          verdict && <Tag tone={verdict === 'pass' ? 'success' : 'error'}>{verdict}</Tag>
        }
      />
      <DataTable.Col<AuditRecord>
        label="Compliance"
        align="right"
        render={(audit) => figure(audit.compliancePct, audit.passThreshold)}
      />
      <DataTable.Col<AuditRecord>
        label="Share"
        align="right"
        render={({ sosPct }) => figure(sosPct)}
      />
      <DataTable.Col<AuditRecord>
        label="Availability"
        align="right"
        render={({ osaPct }) => figure(osaPct)}
      />
      <DataTable.Col<AuditRecord>
        label="Status"
        render={({ status, offSite }) => (
          <>
            {inWords(status)} {offSite && <Tag tone="warning">Off-site</Tag>}
          </>
        )}
      />
    </RecordTable>
  </RecordList>
);
