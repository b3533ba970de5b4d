import MenuIcon from '@mui/icons-material/Menu';
import { Box, IconButton, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { LoadingIndicator, ToggleThemeButton, useSidebarState } from 'react-admin';
import { SideNav } from './SideNav';
import { HEADER_HEIGHT } from './theme';

export function Frame({ children }: { children: ReactNode }) {
  const [open, setOpen] = useSidebarState();
  return (
    <Stack
      direction="row"
      sx={{ minHeight: '100vh', bgcolor: 'background.default', color: 'text.primary' }}
    >
      <SideNav open={open} />
      <Box sx={{ flex: 1, minWidth: 0 }}>
        <Stack
          component="header"
          direction="row"
          sx={{
            height: HEADER_HEIGHT,
            px: 1.5,
            gap: 1,
            alignItems: 'center',
            position: 'sticky',
            top: 0,
            zIndex: 'appBar',
            bgcolor: 'background.paper',
            borderBottom: 1,
            borderColor: 'divider',
          }}
        >
          <IconButton
            aria-label={open ? 'Collapse the sidebar' : 'Expand the sidebar'}
            onClick={() => setOpen(!open)}
          >
            <MenuIcon />
          </IconButton>
          {/* react-admin puts each page's title into this id. */}
          <Typography id="react-admin-title" variant="h6" component="h1" noWrap sx={{ flex: 1 }} />
          <ToggleThemeButton />
          <LoadingIndicator />
        </Stack>
        <Box component="main" sx={{ p: { xs: 2, md: 3 } }}>
          {children}
        </Box>
      </Box>
    </Stack>
  );
}
