import { selectSettings } from '@/repositories/settings.repository';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Settings } from '@/shared/types/settings';

export function getSettings({ database }: Dependencies): Settings {
  return selectSettings(database);
}
