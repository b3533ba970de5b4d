import type { SvgIconComponent } from '@mui/icons-material';
import AuditIcon from '@mui/icons-material/FactCheckOutlined';
import ChecklistIcon from '@mui/icons-material/ChecklistOutlined';
import EventIcon from '@mui/icons-material/EventOutlined';
import PlanogramIcon from '@mui/icons-material/GridViewOutlined';
import PeopleIcon from '@mui/icons-material/GroupOutlined';
import SkuIcon from '@mui/icons-material/Inventory2Outlined';
import TruckIcon from '@mui/icons-material/LocalShippingOutlined';
import MapIcon from '@mui/icons-material/MapOutlined';
import MediaIcon from '@mui/icons-material/PermMediaOutlined';
import StoreIcon from '@mui/icons-material/StorefrontOutlined';
import { useResourceContext } from 'react-admin';

export interface Section {
  group: string;
  title: string;
  /** What one record is called, in the middle of a sentence. */
  noun: string;
  Icon: SvgIconComponent;
  /** Shown while the list is empty. */
  hint: string;
}

export const SECTIONS = {
  visits: {
    group: 'Field work',
    title: 'Visits',
    noun: 'visit',
    Icon: EventIcon,
    hint: "A visit puts a store and its tasks on a user's day. It needs a user, a store and a planogram or worklist.",
  },
  audits: {
    group: 'Field work',
    title: 'Audits',
    noun: 'audit',
    Icon: AuditIcon,
    hint: 'Audits appear here once a rep photographs a shelf on a visit.',
  },
  skus: {
    group: 'Catalogue',
    title: 'SKUs',
    noun: 'SKU',
    Icon: SkuIcon,
    hint: 'List your own products and your rivals’, then give each a picture of its front.',
  },
  planograms: {
    group: 'Catalogue',
    title: 'Planograms',
    noun: 'planogram',
    Icon: PlanogramIcon,
    hint: 'A planogram says how many facings of each SKU belong on each tier. Add the SKUs first.',
  },
  worklists: {
    group: 'Dataset',
    title: 'Worklists',
    noun: 'worklist',
    Icon: ChecklistIcon,
    hint: 'A worklist asks dataset collectors for photos, videos and notes of chosen SKUs.',
  },
  'dataset-captures': {
    group: 'Dataset',
    title: 'Captures',
    noun: 'capture',
    Icon: MediaIcon,
    hint: 'What collectors record for a worklist appears here. Their photos can become reference pictures.',
  },
  stores: {
    group: 'Organisation',
    title: 'Stores',
    noun: 'store',
    Icon: StoreIcon,
    hint: 'Each store has a position, a territory and a distributor. An import creates the last two for you.',
  },
  territories: {
    group: 'Organisation',
    title: 'Territories',
    noun: 'territory',
    Icon: MapIcon,
    hint: 'Territories group stores in trends and in the review queue.',
  },
  distributors: {
    group: 'Organisation',
    title: 'Distributors',
    noun: 'distributor',
    Icon: TruckIcon,
    hint: 'A supervisor reviews the audits of the distributors that you give them.',
  },
  users: {
    group: 'Organisation',
    title: 'Users',
    noun: 'user',
    Icon: PeopleIcon,
    hint: 'Nobody can sign up. Create an account for each rep and supervisor.',
  },
} satisfies Record<string, Section>;

export type SectionName = keyof typeof SECTIONS;

export function useSection(): Section & { name: SectionName } {
  const name = useResourceContext() as SectionName;
  return { ...SECTIONS[name], name };
}
