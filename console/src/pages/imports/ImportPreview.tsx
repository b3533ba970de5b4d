import {
  Alert,
  Box,
  Stack,
  Table,
  TableBody,
  TableCell,
  TableContainer,
  TableHead,
  TableRow,
  Typography,
} from '@mui/material';
import { countOf, type ImportReport } from '@shelf-audit/core';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';
import { Panel } from '../../parts/Panel';
import { Tag } from '../../parts/Tag';

function Listing({
  headers,
  rows,
  total,
}: {
  headers: string[];
  rows: ReactNode[][];
  total: number;
}) {
  return (
    <>
      <TableContainer tabIndex={0} sx={{ maxHeight: 420 }}>
        <Table size="small" stickyHeader>
          <TableHead>
            <TableRow>
              {headers.map((header) => (
                <TableCell key={header}>{header}</TableCell>
              ))}
            </TableRow>
          </TableHead>
          <TableBody>
            {rows.map((cells, row) => (
              <TableRow key={row}>
                {cells.map((cell, column) => (
                  <TableCell key={column}>{cell}</TableCell>
                ))}
              </TableRow>
            ))}
          </TableBody>
        </Table>
      </TableContainer>
      {total > rows.length && (
        <Typography variant="body2" color="textSecondary">
          And {(total - rows.length).toLocaleString('en')} more.
        </Typography>
      )}
    </>
  );
}

function Problems({ report: { problems, problemCount } }: { report: ImportReport }) {
  const [ofFile, ofCells] = partition(problems, (problem) => problem.row === null);
  return (
    <Panel
      title={`${countOf(problemCount, 'problem')} to fix`}
      hint="Nothing was imported. Fix the file and choose it again."
    >
      {ofFile.map(({ message }) => (
        <Alert key={message} severity="error">
          {message}
        </Alert>
      ))}
      {ofCells.length > 0 && (
        <Listing
          headers={['Row', 'Column', 'Problem']}
          rows={ofCells.map(({ row, column, message }) => [row, column, message])}
          total={problemCount - ofFile.length}
        />
      )}
    </Panel>
  );
}

/** What a file would change, or has changed. `children` is the next step. */
export function ImportPreview({ report, children }: { report: ImportReport; children: ReactNode }) {
  if (report.problemCount > 0) return <Problems report={report} />;
  const { applied, created, updated, unchanged, notes, changes } = report;
  const changeCount = created + updated;
  return (
    <Panel
      title={applied ? 'Imported' : 'Preview'}
      hint={
        !applied &&
        (changeCount > 0 ? 'Nothing is saved yet.' : 'Everything in the file is already here.')
      }
    >
      <Stack
        direction="row"
        sx={{ py: 1.5, borderRadius: 1.5, textAlign: 'center', bgcolor: 'background.default' }}
      >
        {Object.entries({ new: created, updated, unchanged }).map(([label, count]) => (
          <Box key={label} role="group" aria-label={`${count} ${label}`} sx={{ flex: 1 }}>
            <Typography variant="h4" component="p">
              {count.toLocaleString('en')}
            </Typography>
            <Typography variant="overline">{label}</Typography>
          </Box>
        ))}
      </Stack>
      {notes.map((note) => (
        <Alert key={note} severity="info">
          {note}
        </Alert>
      ))}
      {!applied && changeCount > 0 && (
        <Listing
          headers={['Row', 'Change', 'Record', 'Details']}
          total={changeCount}
          rows={changes.map(({ row, action, label, detail }) => [
            row,
            action === 'create' ? <Tag tone="success">New</Tag> : <Tag tone="primary">Update</Tag>,
            label,
            detail,
          ])}
        />
      )}
      {changeCount > 0 && <div>{children}</div>}
    </Panel>
  );
}
