import DoneIcon from '@mui/icons-material/Check';
import {
  Alert,
  Avatar,
  Box,
  Button,
  Link as TextLink,
  Skeleton,
  Stack,
  Typography,
} from '@mui/material';
import { adminEndpoints, countOf, type Overview } from '@shelf-audit/core';
import { useQuery } from '@tanstack/react-query';
import { Title, useLogoutIfAccessDenied } from 'react-admin';
import { Link } from 'react-router-dom';
import { call } from '../../api/http';
import { Panel } from '../../parts/Panel';
import { PAGE_WIDTH } from '../../shell/theme';

interface Step {
  count: keyof Overview['counts'];
  noun: string;
  title: string;
  hint: string;
  action: string;
  to: string;
}

const STEPS: Step[] = [
  {
    count: 'skus',
    noun: 'SKU',
    title: 'List your SKUs',
    hint: 'Your own products and your rivals’.',
    action: 'Import SKUs',
    to: '/skus/import',
  },
  {
    count: 'pictures',
    noun: 'picture',
    title: 'Give each a picture',
    hint: 'One picture of the front is enough to recognise it.',
    action: 'Add pictures',
    to: '/skus/pictures',
  },
  {
    count: 'planograms',
    noun: 'planogram',
    title: 'Describe a shelf',
    hint: 'The facings that each tier should hold.',
    action: 'Import planograms',
    to: '/planograms/import',
  },
  {
    count: 'stores',
    noun: 'store',
    title: 'Add stores',
    hint: 'Each with its position, territory and distributor.',
    action: 'Import stores',
    to: '/stores/import',
  },
  {
    count: 'reps',
    noun: 'field user',
    title: 'Create your team',
    hint: 'Reps audit shelves, and supervisors review them.',
    action: 'New user',
    to: '/users/create',
  },
  {
    count: 'visits',
    noun: 'visit',
    title: 'Plan visits',
    hint: 'They appear in the app on their day.',
    action: 'New visit',
    to: '/visits/create',
  },
];

function SetUp({ counts }: Pick<Overview, 'counts'>) {
  const next = STEPS.find((step) => counts[step.count] === 0);
  const app = <TextLink href="/app/">{location.host}/app</TextLink>;
  return (
    <Panel
      title={next ? 'Get to your first verdict' : 'You are set up'}
      hint={<>Your team signs in with the phone app, or at {app}.</>}
    >
      {STEPS.map((step, index) => {
        const count = counts[step.count];
        return (
          <Stack
            key={step.count}
            direction="row"
            sx={{ gap: 2, alignItems: 'center', flexWrap: 'wrap' }}
          >
            <Avatar
              sx={{
                width: 36,
                height: 36,
                fontSize: 14,
                fontWeight: 600,
                bgcolor: count ? 'success.main' : 'action.selected',
                color: count ? 'background.paper' : 'primary.main',
              }}
            >
              {count ? <DoneIcon fontSize="small" titleAccess="Done" /> : index + 1}
            </Avatar>
            <Box sx={{ flex: '1 1 160px' }}>
              <Typography variant="subtitle2" component="h3">
                {step.title}
              </Typography>
              <Typography variant="body2" color="textSecondary">
                {count ? countOf(count, step.noun) : step.hint}
              </Typography>
            </Box>
            <Button component={Link} to={step.to} variant={step === next ? 'contained' : 'text'}>
              {step.action}
            </Button>
          </Stack>
        );
      })}
    </Panel>
  );
}

export function OverviewPage() {
  const signOutIfDenied = useLogoutIfAccessDenied();
  const { data, error, refetch } = useQuery({
    queryKey: ['overview'],
    queryFn: () =>
      call(adminEndpoints.overview).catch(async (failure) => {
        await signOutIfDenied(failure);
        throw failure;
      }),
  });
  return (
    <Stack sx={{ maxWidth: PAGE_WIDTH, gap: 2 }}>
      <Title title="Overview" preferenceKey={false} />
      {error && (
        <Alert severity="error" action={<Button onClick={() => refetch()}>Try again</Button>}>
          {error.message}
        </Alert>
      )}
      {!data && !error && <Skeleton variant="rounded" height={440} />}
      {data && <SetUp counts={data.counts} />}
      {data && data.warnings.length > 0 && (
        <Panel
          title="Needs attention"
          hint={
            data.warningCount > data.warnings.length &&
            `The first ${data.warnings.length} of ${data.warningCount}.`
          }
        >
          {data.warnings.map(({ resource, id, text }) => (
            <Alert
              key={id + text}
              severity="warning"
              action={
                <Button component={Link} to={`/${resource}/${id}`} size="small" color="inherit">
                  Open
                </Button>
              }
            >
              {text}
            </Alert>
          ))}
        </Panel>
      )}
    </Stack>
  );
}
