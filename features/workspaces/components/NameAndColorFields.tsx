import type { ReactElement } from 'react';

import type { SheetForm } from '@/features/common/hooks/useSheetForm';
import type { NameAndColor } from '@/services/validation';
import { Button } from '@/shared/components/Button';
import { SwatchPicker } from '@/shared/components/SwatchPicker';
import { TextField } from '@/shared/components/TextField';

interface NameAndColorFieldsProps {
  form: SheetForm<NameAndColor>;
  onSave: () => void;
}

export function NameAndColorFields({
  form: { values, errors, setValues },
  onSave,
}: NameAndColorFieldsProps): ReactElement {
  return (
    <>
      <TextField
        label="Name"
        autoFocus={values.name === ''}
        returnKeyType="done"
        value={values.name}
        error={errors.name}
        onChangeText={(name) => setValues({ name })}
        onSubmitEditing={onSave}
      />
      <SwatchPicker selectedId={values.color} onSelect={(color) => setValues({ color })} />
      <Button label="Save" onPress={onSave} />
    </>
  );
}
