import type { SvgIconComponent } from '@mui/icons-material';
import HomeIcon from '@mui/icons-material/HomeOutlined';
import LogoutIcon from '@mui/icons-material/LogoutOutlined';
import {
  Box,
  List,
  ListItemButton,
  ListItemIcon,
  ListItemText,
  Stack,
  Tooltip,
  Typography,
  type ListItemButtonProps,
} from '@mui/material';
import { groupBy } from 'es-toolkit';
import { useLogout } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { readSession } from '../api/session';
import mark from './mark.svg';
import { SECTIONS } from './sections';
import { HEADER_HEIGHT } from './theme';

const WIDTH = { open: 280, collapsed: 64 };
const GROUPS = groupBy(Object.entries(SECTIONS), ([, section]) => section.group);

type EntryProps = { title: string; Icon: SvgIconComponent; open: boolean; to?: string } & Pick<
  ListItemButtonProps,
  'onClick'
>;

const Entry = ({ title, Icon, open, to, onClick }: EntryProps) => (
  <Tooltip title={open ? '' : title} placement="right">
    <ListItemButton
      {...(to && { component: NavLink, to, end: to === '/' })}
      onClick={onClick}
      aria-label={title}
      sx={{
        borderRadius: 1,
        minHeight: 44,
        px: 1.75,
        py: 0,
        gap: 1.5,
        '&.active': { bgcolor: 'action.selected', color: 'primary.main' },
      }}
    >
      <ListItemIcon sx={{ minWidth: 0, color: 'inherit' }}>
        <Icon fontSize="small" />
      </ListItemIcon>
      {open && <ListItemText primary={title} slotProps={{ primary: { variant: 'subtitle2' } }} />}
    </ListItemButton>
  </Tooltip>
);

export function SideNav({ open }: { open: boolean }) {
  const signOut = useLogout();
  const user = readSession()?.user;
  return (
    <Stack
      component="nav"
      sx={{
        width: open ? WIDTH.open : WIDTH.collapsed,
        flexShrink: 0,
        position: 'sticky',
        top: 0,
        height: '100vh',
        bgcolor: 'background.paper',
        borderRight: 1,
        borderColor: 'divider',
      }}
    >
      <Stack
        direction="row"
        sx={{
          height: HEADER_HEIGHT,
          flexShrink: 0,
          px: 1.75,
          gap: 1.5,
          alignItems: 'center',
          borderBottom: 1,
          borderColor: 'divider',
        }}
      >
        <img src={mark} alt="" width={36} height={36} />
        {open && (
          <Box sx={{ minWidth: 0 }}>
            <Typography variant="subtitle2" noWrap>
              {user?.orgName}
            </Typography>
            <Typography variant="caption" component="p" color="textSecondary" noWrap>
              {user?.email}
            </Typography>
          </Box>
        )}
      </Stack>
      <List component="div" sx={{ flex: 1, overflowY: 'auto', p: 1 }}>
        <Entry to="/" title="Overview" Icon={HomeIcon} open={open} />
        {Object.entries(GROUPS).map(([group, sections]) => (
          <Box key={group} sx={{ mt: 1 }}>
            {open && (
              <Typography variant="overline" sx={{ px: 1.75 }}>
                {group}
              </Typography>
            )}
            {sections.map(([name, { title, Icon }]) => (
              <Entry key={name} to={`/${name}`} title={title} Icon={Icon} open={open} />
            ))}
          </Box>
        ))}
      </List>
      <Box sx={{ p: 1, borderTop: 1, borderColor: 'divider', color: 'error.main' }}>
        <Entry title="Sign out" Icon={LogoutIcon} open={open} onClick={() => signOut()} />
      </Box>
    </Stack>
  );
}
