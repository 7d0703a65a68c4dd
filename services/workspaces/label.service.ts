import {
  deleteLabelRow,
  insertLabel,
  selectLabels,
  updateLabel,
} from '@/repositories/label.repository';
import {
  nameAndColorSchema,
  parseInput,
  ValidationError,
  type NameAndColor,
} from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Label } from '@/shared/types/workspace';
import { findByName } from '@/shared/utils/text';

import { suggestSwatch } from './suggestions';

export function listLabels({ database }: Dependencies): Label[] {
  return selectLabels(database);
}

export function createLabel({ database, createUuid }: Dependencies, input: NameAndColor): Label {
  const label: Label = { ...parseLabelInput(input, selectLabels(database)), id: createUuid() };
  insertLabel(database, label);
  return label;
}

export function findOrCreateLabel(dependencies: Dependencies, name: string): Label {
  const labels = listLabels(dependencies);
  return (
    findByName(labels, name) ?? createLabel(dependencies, { name, color: suggestSwatch(labels) })
  );
}

export function editLabel({ database }: Dependencies, labelId: string, input: NameAndColor): void {
  const siblings = selectLabels(database).filter(({ id }) => id !== labelId);
  updateLabel(database, labelId, parseLabelInput(input, siblings));
}

/** Deletes the label and detaches it from its tasks. */
export function deleteLabel({ database }: Dependencies, labelId: string): void {
  deleteLabelRow(database, labelId);
}

function parseLabelInput(input: NameAndColor, siblings: Label[]): NameAndColor {
  const values = parseInput(nameAndColorSchema, input);
  const duplicate = findByName(siblings, values.name);
  if (duplicate) {
    throw new ValidationError({ name: `You already have a label called “${duplicate.name}”.` });
  }
  return values;
}
