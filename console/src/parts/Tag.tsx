import { Box } from '@mui/material';
import type { ReactNode } from 'react';

export type Tone = 'primary' | 'secondary' | 'success' | 'warning' | 'error';

export const Tag = ({ tone = 'secondary', children }: { tone?: Tone; children: ReactNode }) => (
  <Box
    component="span"
    sx={({ palette }) => ({
      display: 'inline-block',
      px: 1.25,
      py: 0.5,
      borderRadius: 99,
      fontSize: 11,
      fontWeight: 600,
      letterSpacing: 0.4,
      textTransform: 'uppercase',
      whiteSpace: 'nowrap',
      color: palette[tone].main,
      bgcolor: palette[tone].light,
    })}
  >
    {children}
  </Box>
);
