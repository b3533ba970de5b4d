import { Alert, Button, LinearProgress, Stack } from '@mui/material';
import {
  adminEndpoints,
  IMPORT_LIMITS,
  type ImportKind,
  type ImportOptions,
  type ImportReport,
} from '@shelf-audit/core';
import { union } from 'es-toolkit';
import { useState } from 'react';
import { Title, useRefresh } from 'react-admin';
import { Link } from 'react-router-dom';
import { call } from '../../api/http';
import { useAction } from '../../api/useAction';
import { DownloadButton } from '../../parts/DownloadButton';
import { DropArea } from '../../parts/DropArea';
import { Panel } from '../../parts/Panel';
import { SECTIONS } from '../../shell/sections';
import { PAGE_WIDTH } from '../../shell/theme';
import { ImportPreview } from './ImportPreview';
import { ImportQuestions, type Answers } from './ImportQuestions';

const MAX_MB = IMPORT_LIMITS.fileBytes / 2 ** 20;

const GUIDES: Record<ImportKind, string> = {
  skus: 'One row a SKU: code, name, brand and own_brand. A SKU is known by its code.',
  stores:
    'One row a store: code, name, chain, territory, distributor, latitude and longitude. A store is known by its code, or else by its name and chain.',
  planograms:
    'One row a SKU on a tier, from left to right: code, tier and facings. A planogram is known by its name, and the file replaces its items.',
  visits:
    'One row a task: date, email, store and planogram or worklist. A visit is known by its user, store and date, and keeps the tasks it has.',
};

interface Attempt {
  file: File;
  answers: Answers;
  mode: ImportOptions['mode'];
}

export function ImportPage({ kind }: { kind: ImportKind }) {
  const { title } = SECTIONS[kind];
  const things = kind === 'skus' ? title : title.toLowerCase();
  const refresh = useRefresh();
  // An answered question stays in view, so that its answer can be changed.
  const [asked, setAsked] = useState<ImportReport['questions']>([]);
  // A preview made before an answer was changed must not be applied.
  const [stale, setStale] = useState(false);
  const reading = useAction(
    async ({ file, answers, mode }: Attempt) => {
      if (file.size > IMPORT_LIMITS.fileBytes)
        throw new Error(`The file is over ${MAX_MB} MB. Split it.`);
      return call(adminEndpoints.importTable, {
        params: { kind },
        query: { ...answers, mode },
        body: file,
      });
    },
    (report) => {
      setAsked((earlier) => union(earlier, report.questions));
      setStale(false);
      if (report.applied) refresh();
    },
  );
  const { variables: attempt, data: report } = reading;
  const choose = ([file]: File[]) => {
    setAsked([]);
    reading.mutate({ file, answers: {}, mode: 'preview' });
  };

  return (
    <Stack sx={{ maxWidth: PAGE_WIDTH, gap: 2 }}>
      <Title title={`Import ${things}`} preferenceKey={false} />
      <Panel title="File" hint={`${GUIDES[kind]} Importing again updates and never doubles.`}>
        <DropArea
          label="Choose a CSV or XLSX file"
          hint={
            attempt?.file.name ??
            `Or drop it here. Up to ${IMPORT_LIMITS.rows.toLocaleString('en')} rows and ${MAX_MB} MB. You see a preview first.`
          }
          disabled={reading.isPending}
          onFiles={choose}
        />
        <Stack direction="row" sx={{ gap: 1 }}>
          {['xlsx', 'csv'].map((format) => (
            <DownloadButton
              key={format}
              url={`/admin/templates/${kind}`}
              query={{ format }}
              fileName={`${kind}.${format}`}
            >
              {format.toUpperCase()} template
            </DownloadButton>
          ))}
        </Stack>
      </Panel>
      {attempt && asked.length > 0 && !report?.applied && (
        <ImportQuestions
          key={asked.join()}
          questions={asked}
          fileName={attempt.file.name}
          given={attempt.answers}
          onChange={() => setStale(true)}
          onAnswer={(answers) => reading.mutate({ ...attempt, answers, mode: 'preview' })}
        />
      )}
      {reading.isPending && <LinearProgress aria-label="Reading the file" />}
      {reading.error && <Alert severity="error">{reading.error.message}</Alert>}
      {report && report.questions.length === 0 && !stale && (
        <ImportPreview report={report}>
          {report.applied ? (
            <Button component={Link} to={`/${kind}`} variant="contained">
              View {things}
            </Button>
          ) : (
            <Button
              variant="contained"
              onClick={() => reading.mutate({ ...attempt!, mode: 'apply' })}
            >
              Import {things}
            </Button>
          )}
        </ImportPreview>
      )}
    </Stack>
  );
}
