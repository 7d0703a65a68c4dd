import { selectProjects } from '@/repositories/project.repository';
import { selectTaskSummary } from '@/repositories/task-summary.repository';
import { runTransaction } from '@/repositories/transaction';
import type { NewTask } from '@/services/tasks/task-input';
import { createTask } from '@/services/tasks/task.service';
import { findOrCreateLabel } from '@/services/workspaces/label.service';
import { createProject } from '@/services/workspaces/project.service';
import { suggestSwatch } from '@/services/workspaces/suggestions';
import type { Dependencies } from '@/shared/types/dependencies';
import type { TaskSummary } from '@/shared/types/task';
import type { Project } from '@/shared/types/workspace';
import { findByName } from '@/shared/utils/text';

export interface QuickAddInput extends Omit<NewTask, 'projectId' | 'labelIds'> {
  /** An existing project, or a new one that the user confirmed. `null` selects the Inbox. */
  projectName: string | null;
  labelNames: string[];
}

/** Creates the task, and its project and labels if they are new. */
export function saveQuickAddTask(
  dependencies: Dependencies,
  { projectName, labelNames, ...values }: QuickAddInput,
): TaskSummary {
  return runTransaction(dependencies.database, () => {
    const { id } = createTask(dependencies, {
      ...values,
      projectId:
        projectName === null
          ? undefined
          : findOrCreateProject(dependencies, values.workspaceId, projectName).id,
      labelIds: labelNames.map((name) => findOrCreateLabel(dependencies, name).id),
    });
    return selectTaskSummary(dependencies.database, id);
  });
}

function findOrCreateProject(
  dependencies: Dependencies,
  workspaceId: string,
  name: string,
): Project {
  const projects = selectProjects(dependencies.database, workspaceId).filter(
    ({ archived }) => !archived,
  );
  return (
    findByName(projects, name) ??
    createProject(dependencies, workspaceId, { name, color: suggestSwatch(projects) })
  );
}
