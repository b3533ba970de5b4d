import { Card, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';

export const Panel = ({
  title,
  hint,
  children,
}: {
  title: string;
  hint?: ReactNode;
  children: ReactNode;
}) => (
  <Card component="section" aria-label={title} sx={{ p: 3 }}>
    <Typography variant="h6" component="h2">
      {title}
    </Typography>
    {hint && (
      <Typography variant="body2" color="textSecondary" sx={{ mt: 0.5 }}>
        {hint}
      </Typography>
    )}
    <Stack sx={{ mt: 2, gap: 2 }}>{children}</Stack>
  </Card>
);
