import type { JSX } from 'react';
import { useFormState } from 'react-final-form';
import { UnsavedChangesGuard } from '../../ui';

export function ProfileChangesGuard(): JSX.Element {
  const { dirty = false, submitSucceeded } = useFormState();
  return <UnsavedChangesGuard hasChanges={dirty && !submitSucceeded} />;
}
