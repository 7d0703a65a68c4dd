import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { changePreferences, type Preferences } from '@/services/settings/settings.service';

export function usePreferenceChange(): (changes: Partial<Preferences>) => void {
  const runMutation = useRunMutation();
  return (changes) => runMutation((dependencies) => changePreferences(dependencies, changes));
}
