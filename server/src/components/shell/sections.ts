import { defineWords } from '@miradouro/domain/language';
import {
  Activity,
  BookOpen,
  CalendarDays,
  ChartColumn,
  ChartLine,
  FilePenLine,
  History,
  Inbox,
  Landmark,
  LayoutGrid,
  RadioTower,
  Sunrise,
  Users,
  type LucideIcon,
} from 'lucide-react';

export const SECTION_GROUPS = ['work', 'catalogue', 'records', 'settings'] as const;

export interface SectionEntry {
  href: string;
  icon: LucideIcon;
  group: (typeof SECTION_GROUPS)[number];
  publishersOnly?: boolean;
}

/** The sidebar, in order. */
export const SECTIONS = {
  overview: { href: '/admin', icon: Sunrise, group: 'work' },
  drafts: { href: '/admin/drafts', icon: FilePenLine, group: 'work' },
  calendar: { href: '/admin/calendar', icon: CalendarDays, group: 'work' },
  sources: { href: '/admin/sources', icon: RadioTower, group: 'work' },
  requests: { href: '/admin/requests', icon: Inbox, group: 'work' },
  indicators: { href: '/admin/indicators', icon: ChartLine, group: 'catalogue' },
  themes: { href: '/admin/themes', icon: LayoutGrid, group: 'catalogue' },
  publications: { href: '/admin/publications', icon: BookOpen, group: 'catalogue' },
  usage: { href: '/admin/usage', icon: ChartColumn, group: 'records' },
  jobs: { href: '/admin/jobs', icon: Activity, group: 'records' },
  audit: { href: '/admin/audit', icon: History, group: 'records' },
  authority: { href: '/admin/authority', icon: Landmark, group: 'settings' },
  staff: { href: '/admin/staff', icon: Users, group: 'settings', publishersOnly: true },
} satisfies Record<string, SectionEntry>;

export type Section = keyof typeof SECTIONS;

export const sectionWords = defineWords<Record<Section, string>>({
  en: {
    overview: 'Overview',
    drafts: 'Drafts',
    calendar: 'Calendar',
    sources: 'Sources',
    requests: 'Requests',
    indicators: 'Indicators',
    themes: 'Themes',
    publications: 'Publications',
    usage: 'Usage',
    jobs: 'Jobs',
    audit: 'Audit log',
    authority: 'Authority',
    staff: 'Staff',
  },
  pt: {
    overview: 'Resumo',
    drafts: 'Rascunhos',
    calendar: 'Calendário',
    sources: 'Fontes',
    requests: 'Pedidos',
    indicators: 'Indicadores',
    themes: 'Temas',
    publications: 'Publicações',
    usage: 'Utilização',
    jobs: 'Tarefas',
    audit: 'Auditoria',
    authority: 'Autoridade',
    staff: 'Equipa',
  },
});
