// The invented clients and work of a freelance designer.
import type { NewTask } from '@/services/tasks/task-input';
import type { WorkspaceInput } from '@/services/workspaces/workspace.service';

export const SAMPLE_CLIENTS: WorkspaceInput[] = [
  { name: 'Acme', prefix: 'ACME', color: 'violet' },
  { name: 'Northwind', prefix: 'NW', color: 'teal' },
  { name: 'Contoso', prefix: 'CON', color: 'orange' },
];

export interface WorkStream {
  prefix: string;
  projectName: string;
  /** Each title is an action followed by a subject. */
  actions: string[];
  subjects: string[];
  /** The chance of a completed task on a working day. */
  percentage: number;
  /** The last day with work, relative to today. */
  lastDayOffset: number;
  maxMinutes: number;
}

export const WORK_STREAMS: WorkStream[] = [
  {
    prefix: 'ACME',
    projectName: 'Website',
    actions: ['Sketch', 'Design', 'Prototype', 'Revise', 'Hand off'],
    subjects: [
      'pricing table',
      'navigation',
      'checkout flow',
      'careers page',
      'case study layout',
      'search results',
      'contact form',
      'blog template',
    ],
    percentage: 80,
    lastDayOffset: -1,
    maxMinutes: 240,
  },
  {
    prefix: 'ACME',
    projectName: 'Brand',
    actions: ['Explore', 'Refine', 'Present'],
    subjects: ['logo lockups', 'icon set', 'type scale', 'slide template'],
    percentage: 25,
    lastDayOffset: -1,
    maxMinutes: 120,
  },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    actions: ['Update', 'Audit', 'Polish', 'Test'],
    subjects: [
      'order emails',
      'supplier dashboard',
      'onboarding screens',
      'returns form',
      'stock alerts',
      'newsletter',
    ],
    percentage: 75,
    lastDayOffset: -1,
    maxMinutes: 165,
  },
  {
    prefix: 'CON',
    projectName: 'Annual report',
    actions: ['Lay out', 'Proof'],
    subjects: ['cover', 'finance charts', 'director’s letter', 'appendix'],
    percentage: 50,
    lastDayOffset: -50,
    maxMinutes: 150,
  },
  {
    prefix: 'PER',
    projectName: 'Admin',
    actions: ['Check', 'Update', 'File'],
    subjects: ['invoices', 'expenses', 'contracts', 'insurance papers'],
    percentage: 30,
    lastDayOffset: -1,
    maxMinutes: 45,
  },
];

export interface SampleTask extends Omit<NewTask, 'workspaceId' | 'dueDate'> {
  prefix: string;
  projectName?: string;
  labelNames?: string[];
  /** The due date, relative to today. */
  dayOffset?: number;
  /** Each value says whether the subtask is done. */
  subtasks?: Record<string, boolean>;
  timeLogs?: { dayOffset: number; minutes: number; note?: string }[];
  isDone?: boolean;
}

export const CURRENT_TASKS: SampleTask[] = [
  {
    prefix: 'NW',
    title: 'Chase last month’s invoice',
    dayOffset: -3,
    priority: 'high',
    labelNames: ['billing'],
  },
  { prefix: 'PER', title: 'Renew domain name', dayOffset: -1 },
  {
    prefix: 'ACME',
    projectName: 'Brand',
    title: 'Brand colour sign-off',
    status: 'in_review',
    priority: 'medium',
  },
  {
    prefix: 'ACME',
    projectName: 'Website',
    title: 'Finish homepage wireframes',
    notes: 'Mobile first. Keep pricing above the fold.',
    dayOffset: 0,
    dueTime: '10:00',
    priority: 'high',
    status: 'in_progress',
    labelNames: ['design'],
    subtasks: {
      'Hero and navigation': true,
      'Pricing table': true,
      Testimonials: false,
      Footer: false,
      'Share the link': false,
    },
    timeLogs: [
      { dayOffset: -2, minutes: 60, note: 'Kick-off call and references' },
      { dayOffset: -1, minutes: 90, note: 'Hero and navigation' },
      { dayOffset: 0, minutes: 50 },
    ],
  },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    title: 'Weekly status call',
    dayOffset: 0,
    dueTime: '15:00',
    priority: 'medium',
    repeat: { freq: 'weekly', interval: 1 },
  },
  {
    prefix: 'ACME',
    projectName: 'Website',
    title: 'Review checkout copy',
    dayOffset: 0,
    priority: 'low',
  },
  { prefix: 'PER', title: 'Book the dentist', dayOffset: 0, labelNames: ['phone'] },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    title: 'Reply to Dana’s feedback',
    dayOffset: 0,
    isDone: true,
    timeLogs: [{ dayOffset: 0, minutes: 25 }],
  },
  {
    prefix: 'ACME',
    projectName: 'Website',
    title: 'Export hero images',
    dayOffset: 0,
    isDone: true,
    timeLogs: [{ dayOffset: 0, minutes: 60 }],
  },
  { prefix: 'PER', projectName: 'Home', title: 'Water the plants', dayOffset: 0, isDone: true },
  { prefix: 'PER', projectName: 'Home', title: 'Pick up the framed print', dayOffset: 1 },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    title: 'Draft quarterly roadmap',
    dayOffset: 3,
    priority: 'medium',
    status: 'in_progress',
  },
  {
    prefix: 'ACME',
    projectName: 'Website',
    title: 'Present wireframes',
    dayOffset: 4,
    dueTime: '11:00',
    priority: 'high',
  },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    title: 'Send renewal proposal',
    dayOffset: 4,
    priority: 'medium',
    subtasks: { Scope: true, Estimate: false, 'Cover note': false },
  },
  {
    prefix: 'PER',
    projectName: 'Admin',
    title: 'File receipts',
    dayOffset: 4,
    priority: 'low',
    repeat: { freq: 'monthly', interval: 1 },
  },
  {
    prefix: 'ACME',
    projectName: 'Website',
    title: 'Plan usability test',
    dayOffset: 6,
    priority: 'low',
  },
  {
    prefix: 'ACME',
    projectName: 'Brand',
    title: 'Deliver social media kit',
    dayOffset: 11,
    priority: 'high',
    labelNames: ['design'],
  },
  {
    prefix: 'NW',
    projectName: 'Retainer',
    title: 'Accessibility review',
    dayOffset: 13,
    priority: 'low',
  },
  {
    prefix: 'PER',
    projectName: 'Admin',
    title: 'Submit tax return',
    dayOffset: 21,
    priority: 'high',
    labelNames: ['billing'],
  },
  {
    prefix: 'ACME',
    title: 'Send monthly invoice',
    dayOffset: 21,
    priority: 'medium',
    labelNames: ['billing'],
  },
  { prefix: 'PER', title: 'Add the Contoso report to my portfolio' },
];
