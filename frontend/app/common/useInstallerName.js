import { RECORD_PERIODS } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';

export const useInstallerName = (uid) => useLive(resources.installer(uid, RECORD_PERIODS[1])).data?.displayName;
