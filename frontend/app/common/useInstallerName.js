import { USUAL_PERIOD } from '@rules';
import { useLive } from '@/components/hooks/useLive';
import { resources } from '@/stores/resources';

export const useInstallerName = (uid) => useLive(resources.installer(uid, USUAL_PERIOD)).data?.displayName;
