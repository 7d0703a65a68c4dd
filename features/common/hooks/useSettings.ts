import { getSettings } from '@/services/settings/settings.service';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import type { Settings } from '@/shared/types/settings';

export function useSettings(): Settings {
  return useServiceQuery('settings', getSettings);
}
