import { useState } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import {
  useActiveProjects,
  useDefaultWorkspace,
  useWorkspaces,
} from '@/features/workspaces/hooks/useWorkspaceQueries';
import { parseQuickAdd, type QuickAddResult } from '@/services/quick-add/parser';
import { saveQuickAddTask } from '@/services/quick-add/quick-add.service';
import type { Token } from '@/services/quick-add/tokenizer';
import { useCurrentTime, useToday } from '@/shared/hooks/useClock';
import type { OpenTaskStatus, TaskSummary } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import type { Project, Workspace } from '@/shared/types/workspace';
import { toInstant } from '@/shared/utils/dates';
import { findByName } from '@/shared/utils/text';

/** Values from the screen that opened Quick add. Typed tokens override them. */
export interface QuickAddDefaults {
  /** Applies when no date, time or repeat is typed. */
  isDueTodayByDefault?: boolean;
  /** Applies when no date is typed. */
  selectedDate?: LocalDate;
  selectedProject?: Project;
  status?: OpenTaskStatus;
}

export interface QuickAddDraft extends QuickAddResult {
  text: string;
  errorMessage: string | undefined;
  workspace: Workspace;
  /** The existing project that the task will be in, unless that is the default Inbox. */
  project: Project | undefined;
  isNewProjectConfirmed: boolean;
  setText: (text: string) => void;
  setWorkspaceId: (workspaceId: string) => void;
  confirmNewProject: () => void;
  /** Turns the matching tokens back into title text. */
  dismissTokens: (isMatch: (token: Token) => boolean) => void;
  dismissDefault: (kind: 'date' | 'project') => void;
  saveTask: (onSaved: (task: TaskSummary) => void) => void;
}

export function useQuickAddDraft({
  isDueTodayByDefault,
  selectedDate,
  selectedProject,
  status,
}: QuickAddDefaults): QuickAddDraft {
  const today = useToday();
  const currentTime = useCurrentTime();
  const {
    values: { text },
    errors,
    setValues,
    clearErrors,
    submitForm,
  } = useSheetForm({ text: '' });
  const [workspaceId, setWorkspaceId] = useState(selectedProject?.workspaceId);
  const [dismissedPhrases, setDismissedPhrases] = useState<string[]>([]);
  const [dismissedDefaults, setDismissedDefaults] = useState({ date: false, project: false });
  const [confirmedProjectName, setConfirmedProjectName] = useState<string | null>(null);

  const defaultWorkspace = useDefaultWorkspace();
  const workspace = useWorkspaces().find(({ id }) => id === workspaceId) ?? defaultWorkspace;
  const projects = useActiveProjects(workspace.id);

  const parsed = parseQuickAdd(text, new Date(toInstant(today, currentTime)), {
    dismissedPhrases,
    selectedDate: dismissedDefaults.date ? undefined : selectedDate,
    isKnownProject: (name) =>
      name === confirmedProjectName || findByName(projects, name) !== undefined,
  });
  const dueDate = parsed.dueDate ?? (isDueTodayByDefault && !dismissedDefaults.date ? today : null);
  const defaultProject = dismissedDefaults.project
    ? undefined
    : projects.find(({ id }) => id === selectedProject?.id);
  const project =
    parsed.projectName === null ? defaultProject : findByName(projects, parsed.projectName);
  const newProjectName = parsed.projectName === confirmedProjectName ? confirmedProjectName : null;

  return {
    ...parsed,
    dueDate,
    text,
    errorMessage: Object.values(errors)[0],
    workspace,
    project,
    isNewProjectConfirmed: newProjectName !== null,
    setText: (nextText) => {
      setValues({ text: nextText });
      clearErrors();
      // A phrase that was deleted and is typed again counts as a token again.
      setDismissedPhrases((phrases) =>
        phrases.filter((phrase) => nextText.toLowerCase().includes(phrase)),
      );
    },
    setWorkspaceId,
    confirmNewProject: () => setConfirmedProjectName(parsed.projectName),
    dismissTokens: (isMatch) =>
      setDismissedPhrases([
        ...dismissedPhrases,
        ...parsed.tokens.filter(isMatch).map(({ phrase }) => phrase),
      ]),
    dismissDefault: (kind) => setDismissedDefaults((dismissed) => ({ ...dismissed, [kind]: true })),
    saveTask: (onSaved) => {
      const input = {
        ...parsed,
        dueDate,
        status,
        workspaceId: workspace.id,
        projectName: project?.name ?? newProjectName,
      };
      submitForm((dependencies) => saveQuickAddTask(dependencies, input), onSaved);
    },
  };
}
